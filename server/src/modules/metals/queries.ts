import type {MetalTrade, Page, PageQuery, TradeStatus} from '@potli/common';
import type {Selectable} from 'kysely';
import type {Database} from '../../database/createDatabase';
import type {Tables} from '../../database/tables';
import {requireFound} from '../../http/ApiError';
import {fetchPage} from '../../http/pagination';

export type TradeRow = Selectable<Tables['metalTrades']>;

export async function getTrade(
  database: Database,
  tradeId: string,
): Promise<TradeRow> {
  return requireFound(
    await database
      .selectFrom('metalTrades')
      .selectAll()
      .where('id', '=', tradeId)
      .executeTakeFirst(),
    'metal trade',
  );
}

export function listTrades(
  database: Database,
  filter: {userId?: string; status?: TradeStatus},
  query: PageQuery,
): Promise<Page<MetalTrade>> {
  return fetchPage(
    database
      .selectFrom('metalTrades')
      .selectAll()
      .where(eb => eb.and(filter)),
    'metalTrades',
    query,
  );
}

export async function hasPendingTrade(
  database: Database,
  userId: string,
): Promise<boolean> {
  const {items} = await listTrades(
    database,
    {userId, status: 'pending'},
    {limit: 1},
  );
  return items.length > 0;
}
