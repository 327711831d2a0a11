import type {ServerContext} from '../context';
import {isAnyOf} from '../database/expressions';
import {
  runInLockedFamily,
  type LockedTransaction,
} from '../modules/families/locking';

const BATCH_SIZE = 100;
// While PostgreSQL works on one batch, this process prepares the next.
const CONCURRENT_BATCH_COUNT = 3;

interface FamilyJob {
  listDueFamilies(): Promise<{familyId: string}[]>;
  /** Reads again what is due for the locked `familyIds`, and processes it. */
  processFamilies(
    transaction: LockedTransaction,
    familyIds: string[],
  ): Promise<void>;
}

async function processBatch(
  context: ServerContext,
  job: FamilyJob,
  candidateIds: string[],
): Promise<void> {
  const familyIds = await context.database
    .transaction()
    .execute(async database => {
      const families = await database
        .selectFrom('families')
        .select('id')
        .where(isAnyOf('id', candidateIds))
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      const lockedIds = families.map(family => family.id);
      await job.processFamilies(
        {database, now: context.clock.getTime()},
        lockedIds,
      );
      return lockedIds;
    });
  context.eventBus.publish(familyIds);
}

/**
 * Processes the due families in batches that skip locked rows. A family that
 * was skipped, or whose batch failed, is then processed alone, so that one
 * family cannot stop the others.
 */
export async function runFamilyJob(
  context: ServerContext,
  job: FamilyJob,
): Promise<void> {
  const dueIds = (await job.listDueFamilies()).map(family => family.familyId);
  if (dueIds.length === 0) {
    return;
  }
  async function processBatches(): Promise<void> {
    while (dueIds.length > 0) {
      try {
        await processBatch(context, job, dueIds.splice(-BATCH_SIZE));
      } catch (error) {
        context.logger.error({err: error}, 'job batch failed');
      }
    }
  }
  await Promise.all(
    Array.from({length: CONCURRENT_BATCH_COUNT}, processBatches),
  );

  for (const {familyId} of await job.listDueFamilies()) {
    try {
      await runInLockedFamily(context, familyId, transaction =>
        job.processFamilies(transaction, [familyId]),
      );
    } catch (error) {
      context.logger.error({err: error, familyId}, 'job failed for family');
    }
  }
}
