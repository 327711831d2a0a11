import {randomUUID} from 'node:crypto';
import {addMilliseconds, DAY_MS} from '@potli/common';
import fc from 'fast-check';
import {requireSuccess} from '../../../dev/client/ApiClient';
import {
  addDailySpend,
  getSpendingRefusal,
  type FamilyModel,
} from './familyModel';
import {
  amountArbitrary,
  childIndexArbitrary,
  defineOperation,
  getToday,
  indexArbitrary,
  mostlyTrueArbitrary,
  postMoneyWrite,
  resolveAmount,
  selectRecentItem,
} from './operation';

function postCardEvent(
  family: FamilyModel,
  type: string,
  fields: object,
  refusalCode = null,
) {
  return postMoneyWrite(
    family,
    family.server.operations,
    `/operations/card-events/${type}`,
    {eventId: randomUUID(), ...fields},
    refusalCode,
  );
}

/** A negative `amountPaise` returns money. Both count on the date of the authorization. */
function debitChild({child, date}, amountPaise: number) {
  child.balancePaise -= amountPaise;
  addDailySpend(child, date, amountPaise);
}

function releaseHold(payment) {
  debitChild(payment, -payment.heldPaise);
  payment.heldPaise = 0;
}

async function saveLimits(family: FamilyModel, {childIndex, ...limits}) {
  const child = family.children[childIndex];
  await requireSuccess(
    family.parent.client.put('/limits', {
      childUserId: child.client.id,
      ...limits,
    }),
  );
  child.limits = limits;
}

async function setAccountStatus(family: FamilyModel, {childIndex, isActive}) {
  const child = family.children[childIndex];
  await requireSuccess(
    family.parent.client.put(`/children/${child.client.id}/status`, {
      status: isActive ? 'active' : 'frozen',
    }),
  );
  child.isFrozen = !isActive;
}

async function authorizePayment(
  family: FamilyModel,
  {childIndex, amount, channel},
) {
  const child = family.children[childIndex];
  const amountPaise = resolveAmount(amount, child.balancePaise);
  const date = getToday(family);
  const authorizationId = randomUUID();
  const declineCode = getSpendingRefusal(child, date, amountPaise, channel);
  const result = await postCardEvent(family, 'authorize', {
    authorizationId,
    cardId: child.cardId,
    amountPaise,
    channel,
    merchantName: 'Book shop',
  });
  expect(result.declineCode).toBe(declineCode);
  const payment = {
    authorizationId,
    child,
    date,
    releaseAt: addMilliseconds(family.server.clock.getTime(), 7 * DAY_MS),
    heldPaise: declineCode ? 0 : amountPaise,
    isCaptured: false,
    refundablePaise: 0,
    childPaidPaise: 0,
  };
  debitChild(payment, payment.heldPaise);
  family.cardPayments.push(payment);
}

async function capturePayment(family: FamilyModel, {index, amount}) {
  const payment = selectRecentItem(family.cardPayments, index);
  if (!payment) {
    return 'skipped';
  }
  const {authorizationId, child} = payment;
  const amountPaise = resolveAmount(amount, payment.heldPaise);
  await postCardEvent(family, 'capture', {authorizationId, amountPaise});
  releaseHold(payment);
  const childPaise = Math.min(amountPaise, child.balancePaise);
  debitChild(payment, childPaise);
  payment.isCaptured = true;
  payment.refundablePaise += amountPaise;
  payment.childPaidPaise += childPaise;
}

async function reversePayment(family: FamilyModel, {index}) {
  const payment = selectRecentItem(family.cardPayments, index);
  if (!payment) {
    return 'skipped';
  }
  await postCardEvent(family, 'reverse', {
    authorizationId: payment.authorizationId,
  });
  releaseHold(payment);
}

function getRefundRefusal(payment, amountPaise: number) {
  if (!payment.isCaptured) {
    return 'event_out_of_order';
  }
  return amountPaise > payment.refundablePaise ? 'invalid_value' : null;
}

async function refundPayment(family: FamilyModel, {index, amount}) {
  const payment = selectRecentItem(family.cardPayments, index);
  if (!payment) {
    return 'skipped';
  }
  const {authorizationId, child} = payment;
  const amountPaise = resolveAmount(amount, payment.refundablePaise);
  const refund = await postCardEvent(
    family,
    'refund',
    {authorizationId, amountPaise},
    getRefundRefusal(payment, amountPaise),
  );
  if (refund) {
    const childPaise = Math.min(amountPaise, payment.childPaidPaise);
    child.balancePaise += childPaise;
    payment.childPaidPaise -= childPaise;
    payment.refundablePaise -= amountPaise;
  }
}

export function applyHoldReleaseJob({server, cardPayments}: FamilyModel) {
  cardPayments
    .filter(payment => payment.releaseAt <= server.clock.getTime())
    .forEach(releaseHold);
}

export const CARD_OPERATIONS = [
  defineOperation(1, saveLimits, {
    childIndex: childIndexArbitrary,
    dailyCapPaise: fc.integer({min: 100_00, max: 500_00}),
    perTxnCapPaise: fc.integer({min: 100_00, max: 500_00}),
    onlineEnabled: mostlyTrueArbitrary,
    inStoreEnabled: mostlyTrueArbitrary,
  }),
  defineOperation(1, setAccountStatus, {
    childIndex: childIndexArbitrary,
    isActive: mostlyTrueArbitrary,
  }),
  defineOperation(6, authorizePayment, {
    childIndex: childIndexArbitrary,
    amount: amountArbitrary,
    channel: fc.constantFrom('online', 'in_store'),
  }),
  defineOperation(3, capturePayment, {
    index: indexArbitrary,
    amount: amountArbitrary,
  }),
  defineOperation(1, reversePayment, {index: indexArbitrary}),
  defineOperation(3, refundPayment, {
    index: indexArbitrary,
    amount: amountArbitrary,
  }),
];
