import {
  calculateTrade,
  decidePayment,
  getHoldingRefusal,
  getTradeSizeRefusal,
  getTradeTotalPaise,
  type DeclineCode,
  type MetalOrder,
  type MetalPrice,
  type MetalTrade,
  type TradeAmounts,
} from '@potli/common';
import type {Member} from '../../core/family/members';
import {listCounterparties, type LockedScope} from '../../core/family/scope';
import {requireBalance} from '../../core/ledger/movements';
import {createLedgerTransactions} from '../../core/ledger/posting';
import {createNotifications} from '../../core/notifications/service';
import {RefusalError, requireValid} from '../../http/ApiError';
import {getSpendingState} from '../cards/limits';
import {changeHolding, getHeldMilligrams} from './holdings';
import {buildTradePosting} from './tradeLedger';

interface QuotedOrder extends MetalOrder {
  quote: MetalPrice;
  holder: Member;
  /** A child's own order is paid from their account, within their limits. */
  isChildOrder: boolean;
}

async function getChildDeclineCode(
  scope: LockedScope,
  {holder, side}: QuotedOrder,
  totalPaise: number,
): Promise<DeclineCode | null> {
  if (side === 'sell') {
    return holder.account.status === 'frozen' ? 'account_frozen' : null;
  }
  return decidePayment(await getSpendingState(scope, holder), {
    amountPaise: totalPaise,
    channel: null,
  }).declineCode;
}

/** Returns the order's amounts, or refuses it. */
export async function validateOrder(
  scope: LockedScope,
  order: QuotedOrder,
): Promise<TradeAmounts> {
  const {metal, side, quote, holder} = order;
  const heldMilligrams = (await getHeldMilligrams(scope.database, holder.id))[
    metal
  ];
  const amounts = calculateTrade(order, quote, heldMilligrams);
  const holdingRefusal = getHoldingRefusal(order, amounts, heldMilligrams);
  if (holdingRefusal) {
    throw new RefusalError('insufficient_holding', holdingRefusal);
  }
  requireValid(
    order.sizeUnit === 'paise' ? 'amountPaise' : 'milligrams',
    getTradeSizeRefusal(side, amounts, quote, heldMilligrams),
  );

  const totalPaise = getTradeTotalPaise(amounts);
  const declineCode =
    order.isChildOrder && (await getChildDeclineCode(scope, order, totalPaise));
  if (declineCode) {
    throw new RefusalError(declineCode);
  }
  if (!order.isChildOrder && side === 'buy') {
    requireBalance(scope.wallet, totalPaise);
  }
  return amounts;
}

/** Records a pending trade, and takes a purchase's money or a sale's metal. */
export async function executeOrder(
  scope: LockedScope,
  order: QuotedOrder,
): Promise<MetalTrade> {
  const {metal, side, quote, holder} = order;
  const amounts = await validateOrder(scope, order);
  const {milligrams} = amounts;
  // A sale always pays the holder, so a child's metal never becomes wallet money.
  const accountOwner =
    side === 'buy' && !order.isChildOrder ? scope.member : holder;
  const trade = await scope.database
    .insertInto('metalTrades')
    .values({
      ...amounts,
      familyId: holder.familyId,
      userId: holder.id,
      accountUserId: accountOwner.id,
      actorUserId: scope.actorUserId,
      metal,
      side,
      quoteId: quote.quoteId,
      status: 'pending',
      createdAt: scope.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  if (side === 'buy') {
    await createLedgerTransactions(scope, [
      buildTradePosting(trade, {holder, accountOwner}, 'purchase_held'),
    ]);
  } else {
    await changeHolding(scope, holder.id, metal, -milligrams);
  }
  if (holder.role === 'child') {
    const amountPaise = getTradeTotalPaise(trade);
    await createNotifications(scope, [
      {
        recipients: listCounterparties(scope, holder),
        child: holder,
        subjectId: trade.id,
        kind: 'metal_traded',
        values: {metal, side, milligrams, amountPaise},
      },
    ]);
  }
  return trade;
}
