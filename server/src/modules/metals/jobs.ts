import {addMilliseconds, DAY_MS} from '@potli/common';
import type {JobContext} from '../../core/context';
import {runFamilyJob} from '../../core/family/familyJobs';
import {isAnyOf} from '../../database/expressions';
import {resolveTrade} from './settlement';

const MAX_PENDING_MS = DAY_MS;

export function failStaleTrades(context: JobContext): Promise<void> {
  const cutoff = addMilliseconds(context.clock.getTime(), -MAX_PENDING_MS);
  return runFamilyJob(context, {
    listDueFamilies: () =>
      context.database
        .selectFrom('metalTrades')
        .select('familyId')
        .distinct()
        .where('status', '=', 'pending')
        .where('createdAt', '<=', cutoff)
        .execute(),
    async processFamilies(transaction, familyIds) {
      const trades = await transaction.database
        .selectFrom('metalTrades')
        .selectAll()
        .where(isAnyOf('familyId', familyIds))
        .where('status', '=', 'pending')
        .where('createdAt', '<=', cutoff)
        .execute();
      for (const trade of trades) {
        await resolveTrade(transaction, trade, 'failed');
      }
    },
  });
}
