import {
  awaitFields,
  getMetalValuePaise,
  type Metal,
  type MetalHolding,
  metalSchema,
} from '@potli/common';
import type {QueryContext} from '../../core/context';
import type {LockedTransaction} from '../../core/family/locking';
import type {Member} from '../../core/family/members';
import type {Database} from '../../database/createDatabase';
import {listFreshPrices} from './prices';

export async function getHeldMilligrams(
  database: Database,
  userId: string,
): Promise<Record<Metal, number>> {
  const rows = await database
    .selectFrom('metalHoldings')
    .select(['metal', 'milligrams'])
    .where('userId', '=', userId)
    .execute();
  return {
    gold: 0,
    silver: 0,
    ...Object.fromEntries(rows.map(row => [row.metal, row.milligrams])),
  };
}

/** Lists both metals, valued at the sell price. */
export async function listHoldings(
  queryContext: QueryContext,
  userId: string,
): Promise<MetalHolding[]> {
  const {heldMilligrams, prices} = await awaitFields({
    heldMilligrams: getHeldMilligrams(queryContext.database, userId),
    prices: listFreshPrices(queryContext, metalSchema.options),
  });
  return metalSchema.options.map(metal => {
    const milligrams = heldMilligrams[metal];
    const price = prices.find(candidate => candidate.metal === metal) ?? null;
    return {
      userId,
      metal,
      milligrams,
      price,
      valuePaise:
        price && getMetalValuePaise(milligrams, price.sellPerGramPaise),
    };
  });
}

export async function changeHolding(
  {database}: LockedTransaction,
  userId: string,
  metal: Metal,
  changeMilligrams: number,
): Promise<void> {
  const milligrams =
    (await getHeldMilligrams(database, userId))[metal] + changeMilligrams;
  await database
    .insertInto('metalHoldings')
    .values({userId, metal, milligrams})
    .onConflict(conflict =>
      conflict.columns(['userId', 'metal']).doUpdateSet({milligrams}),
    )
    .execute();
}

/** Gives a parent's metal to the other parent, with the trades that it came from and any that are pending. */
export async function transferHoldings(
  transaction: LockedTransaction,
  source: Member,
  destination: Member,
): Promise<void> {
  const {database} = transaction;
  const heldMilligrams = await getHeldMilligrams(database, source.id);
  for (const metal of metalSchema.options) {
    await changeHolding(
      transaction,
      destination.id,
      metal,
      heldMilligrams[metal],
    );
  }
  await database
    .updateTable('metalTrades')
    .set({userId: destination.id, accountUserId: destination.id})
    .where('userId', '=', source.id)
    .execute();
}
