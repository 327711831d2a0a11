import {addMilliseconds, DAY_MS} from '@potli/common';
import fc from 'fast-check';
import {
  addDailySpend,
  getBalanceRefusal,
  getRequestCountRefusal,
  getSpendingRefusal,
  type FamilyModel,
} from './familyModel';
import {
  amountArbitrary,
  defineOperation,
  getToday,
  indexArbitrary,
  mostlyTrueArbitrary,
  postMoneyWrite,
  resolveAmount,
  selectRecentItem,
} from './operation';

/** Returns the trade that `order` becomes at `quote`. */
function priceOrder(family: FamilyModel, order, quote) {
  const {size, holder, isPurchase, isChildOrder} = order;
  const perGramPaise = isPurchase
    ? quote.buyPerGramPaise
    : quote.sellPerGramPaise;
  const heldMilligrams = holder.milligrams[order.metal];
  const isWholeValue =
    !isPurchase &&
    size.amountPaise === Math.round((heldMilligrams * perGramPaise) / 1_000);
  const milligrams = isWholeValue
    ? heldMilligrams
    : (size.milligrams ??
      Math.floor((size.amountPaise * 1_000) / perGramPaise));
  const valuePaise = Math.round((milligrams * perGramPaise) / 1_000);
  const amountPaise = isPurchase
    ? (size.amountPaise ?? valuePaise)
    : valuePaise;
  const gstPaise = isPurchase ? Math.round((amountPaise * 3) / 100) : 0;
  return {
    ...order,
    holdings: holder.milligrams,
    milligrams,
    amountPaise,
    totalPaise: amountPaise + gstPaise,
    payer: isChildOrder ? holder : family.parent,
    date: getToday(family),
    failAt: addMilliseconds(family.server.clock.getTime(), DAY_MS),
    status: 'pending',
  };
}

function getPurchaseRefusal({
  milligrams,
  amountPaise,
  totalPaise,
  payer,
  date,
  isChildOrder,
}) {
  if (milligrams === 0 || amountPaise < 10_00) {
    return 'invalid_value';
  }
  return isChildOrder
    ? getSpendingRefusal(payer, date, totalPaise)
    : getBalanceRefusal(payer, totalPaise);
}

function getSaleRefusal({
  metal,
  milligrams,
  amountPaise,
  holder,
  isChildOrder,
}) {
  const heldMilligrams = holder.milligrams[metal];
  if (milligrams > heldMilligrams) {
    return 'insufficient_holding';
  }
  if (milligrams === 0 || (amountPaise < 1_00 && milligrams < heldMilligrams)) {
    return 'invalid_value';
  }
  return isChildOrder && holder.isFrozen ? 'account_frozen' : null;
}

function getTradeRefusal(trade) {
  return trade.isPurchase ? getPurchaseRefusal(trade) : getSaleRefusal(trade);
}

/** Takes a purchase's money or a sale's metal. With `sign` -1, returns it. */
function applyHold(trade, sign: 1 | -1) {
  if (!trade.isPurchase) {
    trade.holdings[trade.metal] -= sign * trade.milligrams;
    return;
  }
  trade.payer.balancePaise -= sign * trade.totalPaise;
  if (trade.isChildOrder) {
    addDailySpend(trade.payer, trade.date, sign * trade.totalPaise);
  }
}

function applySettlement(trade, status: 'done' | 'failed') {
  trade.status = status;
  if (status === 'failed') {
    applyHold(trade, -1);
  } else if (trade.isPurchase) {
    trade.holdings[trade.metal] += trade.milligrams;
  } else {
    trade.holder.balancePaise += trade.totalPaise;
  }
}

async function placeOrder(
  family: FamilyModel,
  {holderIndex, isByParent, metal, isPurchase, amount},
  {quotes},
) {
  const {parent, children} = family;
  const holder = [parent, ...children][holderIndex];
  const actor = isByParent ? parent : holder;
  const size =
    typeof amount === 'number'
      ? {amountPaise: amount}
      : {milligrams: resolveAmount(amount, holder.milligrams[metal])};
  const order = {
    holder,
    metal,
    isPurchase,
    size,
    isChildOrder: actor !== parent,
  };
  const trade = priceOrder(family, order, quotes[metal]);
  const countRefusal = actor.needsTradeApproval
    ? getRequestCountRefusal(family, actor)
    : null;
  const result = await postMoneyWrite(
    family,
    actor.client,
    '/metal/trades',
    {
      ...size,
      quoteId: quotes[metal].quoteId,
      side: isPurchase ? 'buy' : 'sell',
      childUserId: actor === holder ? undefined : holder.client.id,
    },
    getTradeRefusal(trade) ?? countRefusal,
  );
  if (result && actor.needsTradeApproval) {
    family.metalRequests.push({
      id: result.requestId,
      child: actor,
      order,
      isOpen: true,
    });
  } else if (result) {
    applyHold(trade, 1);
    family.trades.push({...trade, id: result.id});
  }
}

async function approveMetalRequest(family: FamilyModel, {index}, {quotes}) {
  const request = selectRecentItem(family.metalRequests, index);
  if (!request) {
    return 'skipped';
  }
  const quote = quotes[request.order.metal];
  const trade = priceOrder(family, request.order, quote);
  const result = await postMoneyWrite(
    family,
    family.parent.client,
    `/metal/requests/${request.id}/approve`,
    {quoteId: quote.quoteId},
    request.isOpen ? getTradeRefusal(trade) : 'status_conflict',
  );
  if (result) {
    request.isOpen = false;
    applyHold(trade, 1);
    family.trades.push({...trade, id: result.id});
  }
}

async function settleTrade(family: FamilyModel, {isDone}) {
  const trade =
    family.trades.find(({status}) => status === 'pending') ??
    family.trades.at(-1);
  if (!trade) {
    return 'skipped';
  }
  const status = isDone ? 'done' : 'failed';
  await postMoneyWrite(
    family,
    family.server.operations,
    `/operations/metal-trades/${trade.id}/settle`,
    {status},
    ['pending', status].includes(trade.status) ? null : 'status_conflict',
  );
  if (trade.status === 'pending') {
    applySettlement(trade, status);
  }
}

export function applyStaleTradeJob({server, trades}: FamilyModel) {
  trades
    .filter(
      ({status, failAt}) =>
        status === 'pending' && failAt <= server.clock.getTime(),
    )
    .forEach(trade => applySettlement(trade, 'failed'));
}

export const METAL_OPERATIONS = [
  defineOperation(10, placeOrder, {
    holderIndex: fc.nat(2),
    isByParent: fc.boolean(),
    metal: fc.constantFrom('gold', 'silver'),
    isPurchase: fc.boolean(),
    amount: amountArbitrary,
  }),
  defineOperation(1, approveMetalRequest, {index: indexArbitrary}),
  defineOperation(5, settleTrade, {isDone: mostlyTrueArbitrary}),
];
