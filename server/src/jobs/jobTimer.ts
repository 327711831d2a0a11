import {Cron} from 'croner';

const EVERY_FIVE_SECONDS = '*/5 * * * * *';

/** Calls `runJob` now and on every tick. The returned function stops the tick and awaits the current run. */
export function startJobTimer(
  runJob: () => Promise<void>,
): () => Promise<void> {
  let currentRun = Promise.resolve();
  // In UTC, the tick does not pause when the host's zone leaves daylight saving.
  const cron = new Cron(
    EVERY_FIVE_SECONDS,
    {protect: true, utcOffset: 0},
    () => {
      currentRun = runJob();
      return currentRun;
    },
  );
  void cron.trigger();
  return () => {
    cron.stop();
    return currentRun;
  };
}
