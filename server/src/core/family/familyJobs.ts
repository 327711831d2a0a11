import type {JobContext} from '../context';
import {
  runInAvailableFamilies,
  runInLockedFamily,
  type LockedTransaction,
} from './locking';

const BATCH_SIZE = 100;
// While PostgreSQL works on one batch, this process prepares the next.
const CONCURRENT_BATCH_COUNT = 6;

interface FamilyJob {
  listDueFamilies(): Promise<{familyId: string}[]>;
  /** Reads again what is due for the locked `familyIds`, and processes it. */
  processFamilies(
    transaction: LockedTransaction,
    familyIds: string[],
  ): Promise<void>;
}

/**
 * Processes the due families in batches that skip locked rows. A family that
 * was skipped, or whose batch failed, is then processed alone, so that one
 * family cannot stop the others.
 */
export async function runFamilyJob(
  context: JobContext,
  job: FamilyJob,
): Promise<void> {
  const dueIds = (await job.listDueFamilies()).map(family => family.familyId);
  if (dueIds.length === 0) {
    return;
  }
  async function processBatches(): Promise<void> {
    while (dueIds.length > 0 && !context.shouldStop()) {
      try {
        await runInAvailableFamilies(
          context,
          dueIds.splice(-BATCH_SIZE),
          job.processFamilies,
        );
      } catch (error) {
        context.logger.error({err: error}, 'job batch failed');
      }
    }
  }
  await Promise.all(
    Array.from({length: CONCURRENT_BATCH_COUNT}, processBatches),
  );

  for (const {familyId} of await job.listDueFamilies()) {
    if (context.shouldStop()) {
      return;
    }
    try {
      await runInLockedFamily(context, familyId, transaction =>
        job.processFamilies(transaction, [familyId]),
      );
    } catch (error) {
      context.logger.error({err: error, familyId}, 'job failed for family');
    }
  }
}
