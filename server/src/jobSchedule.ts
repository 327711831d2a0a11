import type {ServerContext} from './core/context';
import {startJobTimer} from './jobs/jobTimer';
import {payDueAllowances, warnOfShortfalls} from './modules/allowances/jobs';
import {pruneExpiredCredentials} from './modules/auth/jobs';
import {
  collectOutstandingPayments,
  releaseExpiredHolds,
  syncCardsWithIssuer,
} from './modules/cards/jobs';
import {failStaleTrades} from './modules/metals/jobs';
import {sendSmsAlerts} from './modules/smsAlerts/jobs';
import {createDailyOccurrences, expireOverdueTasks} from './modules/tasks/jobs';
import {
  announceAutoTopups,
  deleteRemovedCards,
  resolvePendingTopups,
  startAutoTopups,
} from './modules/topups/jobs';
import {refundPendingWithdrawals} from './modules/withdrawals/jobs';

// Money that returns to a wallet arrives before the allowances that need it.
const JOBS = [
  startAutoTopups,
  resolvePendingTopups,
  refundPendingWithdrawals,
  failStaleTrades,
  releaseExpiredHolds,
  collectOutstandingPayments,
  payDueAllowances,
  warnOfShortfalls,
  announceAutoTopups,
  deleteRemovedCards,
  createDailyOccurrences,
  expireOverdueTasks,
  syncCardsWithIssuer,
  sendSmsAlerts,
  pruneExpiredCredentials,
];

/** Runs all work that is due by the clock. Safe to run concurrently and repeatedly. */
export async function runDueJobs(context: ServerContext): Promise<void> {
  for (const runJob of JOBS) {
    try {
      await runJob(context);
    } catch (error) {
      context.logger.error({err: error, job: runJob.name}, 'job failed');
    }
  }
}

/** Keeps running the due jobs. The returned function stops that, and awaits the current run. */
export function scheduleJobs(context: ServerContext): () => Promise<void> {
  return startJobTimer(() => runDueJobs(context));
}
