import type {Database} from '../../database/createDatabase';
import {sumColumn} from '../../database/expressions';

export async function sumPendingTopups(
  database: Database,
  familyId: string,
): Promise<number> {
  const {totalPaise} = await database
    .selectFrom('topups')
    .select(sumColumn('amountPaise').as('totalPaise'))
    .where('familyId', '=', familyId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return totalPaise;
}
