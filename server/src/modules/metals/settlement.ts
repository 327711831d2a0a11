import {getTradeTotalPaise, type MetalTrade} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  runInLockedFamily,
  type LockedTransaction,
} from '../../core/family/locking';
import {findMember, loadFamily} from '../../core/family/members';
import {
  createLedgerTransactions,
  setHoldStatus,
} from '../../core/ledger/posting';
import {recordOutcome} from '../../core/notifications/outcomes';
import {createNotifications} from '../../core/notifications/service';
import {requireFound, requireStatus} from '../../http/ApiError';
import {changeHolding} from './holdings';
import {getTrade, type TradeRow} from './queries';
import {buildTradePosting} from './tradeLedger';

type Outcome = 'done' | 'failed';

/** `done` delivers the other side of a pending trade; `failed` returns what was taken. */
export async function resolveTrade(
  transaction: LockedTransaction,
  trade: TradeRow,
  status: Outcome,
): Promise<MetalTrade> {
  const {metal, side, milligrams} = trade;
  const family = await loadFamily(transaction.database, trade.familyId);
  const holder = requireFound(findMember(family, trade.userId), 'holder');
  const parties = {
    holder,
    accountOwner: trade.accountUserId === holder.id ? holder : family.owner,
  };

  if (side === 'buy' && status === 'done') {
    await setHoldStatus(transaction, trade.id, 'posted');
    await changeHolding(transaction, holder.id, metal, milligrams);
  } else if (side === 'buy') {
    await setHoldStatus(transaction, trade.id, 'reversed');
    await createLedgerTransactions(transaction, [
      buildTradePosting(trade, parties, 'purchase_failed'),
    ]);
  } else if (status === 'done') {
    await createLedgerTransactions(
      {...transaction, actorUserId: trade.actorUserId},
      [buildTradePosting(trade, parties, 'sale_settled')],
    );
  } else {
    await changeHolding(transaction, holder.id, metal, milligrams);
  }

  if (status === 'failed') {
    await recordOutcome(transaction, trade.id, 'failed');
    const child = holder.role === 'child' ? holder : undefined;
    const recipients = child ? [...family.parents, child] : [holder];
    const values = {
      metal,
      side,
      milligrams,
      amountPaise: getTradeTotalPaise(trade),
    };
    await createNotifications(transaction, [
      {recipients, child, kind: 'metal_trade_failed', values},
    ]);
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
