import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 45_000;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`condition is false after ${TIMEOUT_MS} ms: ${getValue}`);
}
