import {MINUTE_MS} from '@potli/common';
import type {JobContext, ServerContext} from './core/context';
import {pruneReadNotifications} from './core/notifications/jobs';
import {recordCompleteRun} from './jobs/jobLag';
import {startJobTimer} from './jobs/jobTimer';
import {payDueAllowances, warnOfShortfalls} from './modules/allowances/jobs';
import {pruneExpiredCredentials} from './modules/auth/jobs';
import {
  collectOutstandingPayments,
  releaseExpiredHolds,
  syncCardsWithIssuer,
} from './modules/cards/jobs';
import {failStaleTrades} from './modules/metals/jobs';
import {thinMetalPrices} from './modules/metals/prices';
import {sendSmsAlerts} from './modules/smsAlerts/jobs';
import {createDailyOccurrences, expireOverdueTasks} from './modules/tasks/jobs';
import {
  announceAutoTopups,
  deleteRemovedCards,
  resolvePendingTopups,
  startAutoTopups,
} from './modules/topups/jobs';
import {refundPendingWithdrawals} from './modules/withdrawals/jobs';

type Job = (context: JobContext) => Promise<void>;

const RUN_DEADLINE_MS = MINUTE_MS;

/** After downtime, money that is due in a wallet counts toward its allowances. No step calls a gateway. */
async function runPaydays(context: JobContext): Promise<void> {
  await startAutoTopups(context);
  await failStaleTrades(context);
  await payDueAllowances(context);
}

const JOBS: Job[] = [
  startAutoTopups,
  resolvePendingTopups,
  refundPendingWithdrawals,
  failStaleTrades,
  releaseExpiredHolds,
  collectOutstandingPayments,
  runPaydays,
  warnOfShortfalls,
  announceAutoTopups,
  deleteRemovedCards,
  createDailyOccurrences,
  expireOverdueTasks,
  syncCardsWithIssuer,
  sendSmsAlerts,
  pruneExpiredCredentials,
  pruneReadNotifications,
  thinMetalPrices,
];

async function runJob(
  context: ServerContext,
  job: Job,
  shutdownSignal?: AbortSignal,
): Promise<void> {
  const startMs = performance.now();
  const shouldStop = (): boolean =>
    shutdownSignal?.aborted || performance.now() - startMs > RUN_DEADLINE_MS;
  try {
    await job({...context, shouldStop});
    if (!shouldStop()) {
      recordCompleteRun(job.name, startMs);
    }
  } catch (error) {
    context.logger.error({err: error, job: job.name}, 'job failed');
  }
}

/** Runs each job once, in order. Safe to run concurrently and repeatedly. */
export async function runDueJobs(context: ServerContext): Promise<void> {
  for (const job of JOBS) {
    await runJob(context, job);
  }
}

/** Runs each job on its own timer. The returned function stops them after their current batches. */
export function scheduleJobs(context: ServerContext): () => Promise<void> {
  const shutdown = new AbortController();
  const stopFunctions = JOBS.map(job => {
    // A job that never completes then shows its lag since the start.
    recordCompleteRun(job.name, performance.now());
    return startJobTimer(() => runJob(context, job, shutdown.signal));
  });
  return async () => {
    shutdown.abort();
    await Promise.all(stopFunctions.map(stopTimer => stopTimer()));
  };
}
