import {addDailySpend, listJarsByAge, type FamilyModel} from './familyModel';

/** Takes up to `maximumPaise` from `account`, and returns what it took. */
function takeMoney(account: {balancePaise: number}, maximumPaise: number) {
  const amountPaise = Math.min(account.balancePaise, maximumPaise);
  account.balancePaise -= amountPaise;
  return amountPaise;
}

export function changeDebt(payment, amountPaise: number) {
  payment.outstandingPaise += amountPaise;
  payment.child.outstandingPaise += amountPaise;
}

/** A negative `amountPaise` returns money. Both count on the date of the authorization. */
export function recordChildPart(payment, amountPaise: number) {
  if (!payment.override) {
    addDailySpend(payment.child, payment.date, amountPaise);
  }
}

export function releaseHold(payment, amountPaise = payment.heldPaise) {
  payment.child.balancePaise += amountPaise;
  recordChildPart(payment, -amountPaise);
  payment.heldPaise = 0;
}

export function collectDebt({parent}: FamilyModel, payment) {
  const {child} = payment;
  const newestJars = listJarsByAge(child).reverse();
  for (const account of [child, ...newestJars, parent]) {
    const amountPaise = takeMoney(account, payment.outstandingPaise);
    changeDebt(payment, -amountPaise);
    if (account === parent) {
      payment.walletPaidPaise += amountPaise;
    } else {
      recordChildPart(payment, amountPaise);
    }
  }
}

export function applyRefund(
  {parent}: FamilyModel,
  payment,
  amountPaise: number,
) {
  const refund = {balancePaise: amountPaise};
  changeDebt(payment, -takeMoney(refund, payment.outstandingPaise));
  const walletPaise = takeMoney(refund, payment.walletPaidPaise);
  payment.walletPaidPaise -= walletPaise;
  parent.balancePaise += walletPaise;
  payment.child.balancePaise += refund.balancePaise;
  payment.refundedPaise += amountPaise;
}

export function applyCardJobs(family: FamilyModel) {
  const {server, cardPayments} = family;
  cardPayments
    .filter(payment => payment.releaseAt <= server.clock.getTime())
    .forEach(payment => releaseHold(payment));
  cardPayments.forEach(payment => collectDebt(family, payment));
}
