import {createAllocator} from '@potli/common';
import type {LockedTransaction} from '../../core/family/locking';
import {setHoldStatus, type LedgerParty} from '../../core/ledger/posting';
import {recordOutcome} from '../../core/notifications/outcomes';
import {ApiError, RefusalError, requireFound} from '../../http/ApiError';
import {collectPayment} from './collection';
import type {PaymentState} from './events';
import {
  buildPaymentValues,
  loadCardMembers,
  notifyCardMembers,
} from './notifications';
import {restoreOverride} from './overrides';
import {
  getChildParty,
  getWalletParty,
  postPaymentSteps,
  RECEIVABLES,
  SETTLEMENT,
  updatePayment,
} from './paymentSteps';
import type {CardPayment} from './queries';

/** A capture is never declined. A further capture of one authorization adds to it. */
export async function capturePayment(
  transaction: LockedTransaction,
  payment: CardPayment,
  amountPaise: number,
): Promise<PaymentState> {
  const {transactionId, status} = payment;
  const capturedPaise = payment.capturedPaise + amountPaise;
  const excessPaise =
    amountPaise - (status === 'pending' ? payment.authorizedPaise : 0);
  await setHoldStatus(transaction, transactionId, 'posted');
  await updatePayment(transaction, payment, {capturedPaise, releaseAt: null});
  if (excessPaise !== 0) {
    await notifyCardMembers(
      transaction,
      await loadCardMembers(transaction.database, payment),
      {
        kind: 'card_adjusted',
        values: buildPaymentValues(payment, capturedPaise),
      },
    );
  }
  if (excessPaise < 0) {
    await postPaymentSteps(transaction, payment, [
      {
        source: SETTLEMENT,
        destination: getChildParty(payment),
        amountPaise: -excessPaise,
        details: {type: 'capture_lower'},
      },
    ]);
  }
  if (excessPaise > 0) {
    await postPaymentSteps(transaction, payment, [
      {source: RECEIVABLES, destination: SETTLEMENT, amountPaise: excessPaise},
    ]);
    await collectPayment(
      transaction,
      {...payment, outstandingPaise: payment.outstandingPaise + excessPaise},
      excessPaise === capturedPaise ? 'capture_late' : 'capture_higher',
    );
  }
  return {transactionId, status: 'posted', declineCode: null};
}

/** Returns a pending payment's hold. A payment in any other status holds nothing. */
export async function reversePayment(
  transaction: LockedTransaction,
  payment: CardPayment,
): Promise<PaymentState> {
  if (payment.status !== 'pending') {
    return payment;
  }
  const {transactionId, authorizedPaise} = payment;
  await setHoldStatus(transaction, transactionId, 'reversed');
  await updatePayment(transaction, payment, {releaseAt: null});
  await restoreOverride(transaction, transactionId);
  if (authorizedPaise > 0) {
    await postPaymentSteps(transaction, payment, [
      {
        status: 'reversed',
        source: SETTLEMENT,
        destination: getChildParty(payment),
        amountPaise: authorizedPaise,
        details: {type: 'hold_released'},
      },
    ]);
    await notifyCardMembers(
      transaction,
      await loadCardMembers(transaction.database, payment),
      {
        kind: 'card_reversed',
        values: buildPaymentValues(payment, authorizedPaise),
      },
    );
  }
  return {transactionId, status: 'reversed', declineCode: null};
}

function requireRefundable(
  {authorizedPaise, capturedPaise, refundedPaise}: CardPayment,
  amountPaise: number,
): void {
  const totalPaise = refundedPaise + amountPaise;
  if (totalPaise <= capturedPaise) {
    return;
  }
  if (capturedPaise === 0 || totalPaise <= authorizedPaise) {
    throw new ApiError(
      'event_out_of_order',
      'amountPaise exceeds the captures so far; deliver the event again',
    );
  }
  throw new RefusalError(
    'invalid_value',
    {reason: 'refund_too_large', maximumPaise: capturedPaise - refundedPaise},
    {field: 'amountPaise'},
  );
}

/** Clears the payment's debt, then repays the wallet, the child and card losses. A deleted child's part goes to the wallet. */
export async function refundPayment(
  transaction: LockedTransaction,
  payment: CardPayment,
  amountPaise: number,
): Promise<PaymentState> {
  requireRefundable(payment, amountPaise);
  const members = await loadCardMembers(transaction.database, payment);
  const takePart = createAllocator(amountPaise);
  const debtPaise = takePart(payment.outstandingPaise);
  const walletPaise = takePart(payment.walletPaise);
  const childPaise = takePart(
    payment.capturedPaise -
      payment.refundedPaise -
      payment.outstandingPaise -
      payment.walletPaise -
      payment.lossPaise,
  );
  const lossPaise = takePart(payment.lossPaise);

  const parts: [LedgerParty, number][] = [
    [
      members.child ? getChildParty(payment) : getWalletParty(payment),
      childPaise,
    ],
    [getWalletParty(payment), walletPaise],
    [RECEIVABLES, debtPaise],
    [{systemAccount: 'card_losses'}, lossPaise],
  ];
  const [firstId] = await postPaymentSteps(
    transaction,
    payment,
    parts.map(([destination, partPaise]) => ({
      kind: 'card_refund',
      source: SETTLEMENT,
      destination,
      amountPaise: partPaise,
    })),
  );
  const transactionId = requireFound(firstId, 'refund');
  await updatePayment(transaction, payment, {
    refundedPaise: payment.refundedPaise + amountPaise,
    outstandingPaise: payment.outstandingPaise - debtPaise,
    walletPaise: payment.walletPaise - walletPaise,
    lossPaise: payment.lossPaise - lossPaise,
  });
  if (debtPaise === payment.outstandingPaise) {
    await recordOutcome(transaction, payment.transactionId, 'covered');
  }

  if (amountPaise > lossPaise) {
    const kind = 'card_refunded';
    // A notification opens a row of the child's account.
    const values = buildPaymentValues(
      childPaise > 0 ? {...payment, transactionId} : payment,
      childPaise,
    );
    await notifyCardMembers(
      transaction,
      members,
      {kind, values: {...values, amountPaise: amountPaise - lossPaise}},
      childPaise > 0 ? {kind, values} : null,
    );
  }
  return {transactionId, status: 'posted', declineCode: null};
}
