import {Cron} from 'croner';
import type {ServerContext} from '../context';
import {runDueJobs} from './runDueJobs';

const EVERY_FIVE_SECONDS = '*/5 * * * * *';

/** Runs the due jobs now and on every tick. The returned function stops the tick and awaits the current run. */
export function scheduleJobs(context: ServerContext): () => Promise<void> {
  let currentRun = Promise.resolve();
  // In UTC, the tick does not pause when the host's zone leaves daylight saving.
  const cron = new Cron(
    EVERY_FIVE_SECONDS,
    {protect: true, utcOffset: 0},
    () => {
      currentRun = runDueJobs(context);
      return currentRun;
    },
  );
  void cron.trigger();
  return () => {
    cron.stop();
    return currentRun;
  };
}
