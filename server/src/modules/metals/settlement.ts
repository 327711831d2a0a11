import {
  addMilliseconds,
  DAY_MS,
  getTradeTotalPaise,
  type MetalTrade,
} from '@potli/common';
import type {ServerContext} from '../../context';
import {isAnyOf} from '../../database/expressions';
import {requireFound, requireStatus} from '../../http/ApiError';
import {runFamilyJob} from '../../jobs/familyBatches';
import {runInLockedFamily, type LockedTransaction} from '../families/locking';
import {getParent, listMembers} from '../families/members';
import {createNotifications} from '../notifications/service';
import {changeHolding} from './holdings';
import {postTradeStep} from './tradeLedger';
import {getTrade, type TradeRow} from './tradeQueries';

const MAX_PENDING_MS = DAY_MS;

type Outcome = 'done' | 'failed';

/** `done` delivers the other side of a pending trade; `failed` returns what was taken. */
async function resolveTrade(
  transaction: LockedTransaction,
  trade: TradeRow,
  status: Outcome,
): Promise<MetalTrade> {
  const {metal, side, milligrams} = trade;
  const members = await listMembers(transaction.database, [trade.familyId]);
  const parent = getParent(members);
  const holder = requireFound(
    members.find(member => member.id === trade.userId),
    'holder',
  );
  const parties = {
    holder,
    accountOwner: trade.accountUserId === holder.id ? holder : parent,
  };

  if (side === 'buy' && status === 'done') {
    await postTradeStep(transaction, trade, parties, 'purchase_settled');
    await changeHolding(transaction, holder.id, metal, milligrams);
  } else if (side === 'buy') {
    await postTradeStep(transaction, trade, parties, 'purchase_failed');
  } else if (status === 'done') {
    await postTradeStep(transaction, trade, parties, 'sale_settled');
  } else {
    await changeHolding(transaction, holder.id, metal, milligrams);
  }

  if (status === 'failed') {
    const child = holder.role === 'child' ? holder : undefined;
    const recipients = child ? [parent, child] : [parent];
    const values = {
      metal,
      side,
      milligrams,
      amountPaise: getTradeTotalPaise(trade),
    };
    await createNotifications(
      transaction,
      recipients.map(recipient => ({
        recipient,
        child,
        kind: 'metal_trade_failed',
        values,
      })),
    );
  }
  await transaction.database
    .updateTable('metalTrades')
    .set({status})
    .where('id', '=', trade.id)
    .execute();
  return {...trade, status};
}

/** Resolves a trade once. Repeating the outcome is harmless; changing it is a 409. */
export async function settleTrade(
  context: ServerContext,
  tradeId: string,
  status: Outcome,
): Promise<MetalTrade> {
  const {familyId} = await getTrade(context.database, tradeId);
  return runInLockedFamily(context, familyId, async transaction => {
    const trade = await getTrade(transaction.database, tradeId);
    requireStatus(trade.status, ['pending', status]);
    return trade.status === status
      ? trade
      : resolveTrade(transaction, trade, status);
  });
}

export function failStaleTrades(context: ServerContext): Promise<void> {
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
