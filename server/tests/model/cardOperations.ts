import {randomUUID} from 'node:crypto';
import {addMilliseconds, DAY_MS} from '@potli/common';
import fc from 'fast-check';
import {requireSuccess} from '../../../dev/client/ApiClient';
import {requestOverride} from '../../../dev/testing/features/cards';
import {
  applyRefund,
  changeDebt,
  collectDebt,
  recordChildPart,
  releaseHold,
} from './cardSettlement';
import {
  getRequestCountRefusal,
  getSpendingRefusal,
  moveMoney,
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

function buildAuthorization(child, amountPaise: number, channel: string) {
  return {
    authorizationId: randomUUID(),
    cardId: child.cardId,
    amountPaise,
    channel,
    merchantName: 'Book shop',
  };
}

/** The parent approves a request, or allows a decline, with as much of the shortfall as the wallet holds. */
async function allowPayment(
  family: FamilyModel,
  child,
  {amountPaise, channel, overrideSource},
) {
  const {parent} = family;
  const transferPaise = Math.min(
    Math.max(amountPaise - child.balancePaise, 0),
    parent.balancePaise,
  );
  moveMoney(parent, child, transferPaise);
  const postApproval = (path: string, fields = {}) =>
    postMoneyWrite(
      family,
      parent.client,
      path,
      {transferPaise, ...fields},
      null,
    );

  if (overrideSource === 'request') {
    const {id} = await requestOverride(child.client, {amountPaise});
    return postApproval(`/limit-overrides/${id}/approve`);
  }
  const decline = await postCardEvent(
    family,
    'authorize',
    buildAuthorization(child, amountPaise, channel),
  );
  return postApproval('/limit-override-grants', {
    declinedTransactionId: decline.transactionId,
  });
}

/** The model tracks no usable override between operations. An expired one answers 409. */
async function cancelOverride({child, override}) {
  if (override) {
    await child.client.post(`/limit-overrides/${override.id}/cancel`);
  }
}

async function authorizePayment(
  family: FamilyModel,
  {childIndex, amount, channel, overrideSource},
) {
  const child = family.children[childIndex];
  const amountPaise = resolveAmount(amount, child.balancePaise);
  const date = getToday(family);
  const authorization = buildAuthorization(child, amountPaise, channel);
  const needsOverride =
    overrideSource !== 'none' &&
    getSpendingRefusal(child, date, amountPaise, channel)?.startsWith(
      'over_',
    ) &&
    !getRequestCountRefusal(family, child);
  const override = needsOverride
    ? await allowPayment(family, child, {amountPaise, channel, overrideSource})
    : undefined;
  const declineCode = getSpendingRefusal(
    child,
    date,
    amountPaise,
    channel,
    needsOverride,
  );

  const result = await postCardEvent(family, 'authorize', authorization);

  expect(result.declineCode).toBe(declineCode);
  const payment = {
    authorizationId: authorization.authorizationId,
    child,
    date,
    override: declineCode ? undefined : override,
    releaseAt: addMilliseconds(family.server.clock.getTime(), 7 * DAY_MS),
    authorizedPaise: amountPaise,
    heldPaise: declineCode ? 0 : amountPaise,
    capturedPaise: 0,
    refundedPaise: 0,
    walletPaidPaise: 0,
    outstandingPaise: 0,
  };
  child.balancePaise -= payment.heldPaise;
  recordChildPart(payment, payment.heldPaise);
  family.cardPayments.push(payment);
  if (declineCode) {
    await cancelOverride({child, override});
  }
}

async function capturePayment(family: FamilyModel, {index, amount}) {
  const payment = selectRecentItem(family.cardPayments, index);
  if (!payment) {
    return 'skipped';
  }
  const {authorizationId, heldPaise} = payment;
  const amountPaise = resolveAmount(amount, heldPaise);
  await postCardEvent(family, 'capture', {authorizationId, amountPaise});
  payment.capturedPaise += amountPaise;
  releaseHold(payment, Math.max(heldPaise - amountPaise, 0));
  if (amountPaise > heldPaise) {
    changeDebt(payment, amountPaise - heldPaise);
    collectDebt(family, payment);
  }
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
  await cancelOverride(payment);
}

function getRefundRefusal(
  {authorizedPaise, capturedPaise, refundedPaise},
  amountPaise: number,
) {
  if (refundedPaise + amountPaise <= capturedPaise) {
    return null;
  }
  return capturedPaise === 0 || refundedPaise + amountPaise <= authorizedPaise
    ? 'event_out_of_order'
    : 'invalid_value';
}

async function refundPayment(family: FamilyModel, {index, amount}) {
  const payment = selectRecentItem(family.cardPayments, index);
  if (!payment) {
    return 'skipped';
  }
  const {authorizationId} = payment;
  const amountPaise = resolveAmount(
    amount,
    payment.capturedPaise - payment.refundedPaise,
  );
  const refund = await postCardEvent(
    family,
    'refund',
    {authorizationId, amountPaise},
    getRefundRefusal(payment, amountPaise),
  );
  if (refund) {
    applyRefund(family, payment, amountPaise);
  }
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
    overrideSource: fc.constantFrom('none', 'request', 'decline'),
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
