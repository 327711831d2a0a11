import {randomUUID} from 'node:crypto';
import type {LedgerStatus} from '@potli/common';
import type {Updateable} from 'kysely';
import type {LockedTransaction} from '../../core/family/locking';
import {
  amendLedgerTransaction,
  createLedgerTransactions,
  type CustomerAccount,
} from '../../core/ledger/posting';
import type {Database} from '../../database/createDatabase';
import type {Tables} from '../../database/tables';
import {ApiError, RefusalError} from '../../http/ApiError';
import {notifyOfPayment, type PaymentState} from './events';
import type {CardPayment} from './queries';

async function updatePayment(
  database: Database,
  payment: CardPayment,
  changes: Updateable<Tables['cardPayments']>,
): Promise<void> {
  await database
    .updateTable('cardPayments')
    .set(changes)
    .where('authorizationId', '=', payment.authorizationId)
    .execute();
}

/**
 * Ends a payment's hold at `finalPaise`. An excess hold returns to the child. A
 * deficit comes from the child's balance as far as that goes, then from card losses.
 */
async function settleHold(
  transaction: LockedTransaction,
  payment: CardPayment,
  status: LedgerStatus,
  finalPaise: number,
): Promise<PaymentState> {
  const heldPaise = payment.status === 'pending' ? payment.authorizedPaise : 0;
  const differencePaise = finalPaise - heldPaise;
  const childPaise = Math.min(differencePaise, payment.balancePaise);
  const lossPaise = differencePaise - childPaise;
  await amendLedgerTransaction(transaction, {
    id: payment.transactionId,
    status,
    entries: [
      {
        account: {id: payment.accountId, type: 'child_account'},
        amountPaise: -childPaise,
      },
      {systemAccount: 'card_losses', amountPaise: -lossPaise},
      {systemAccount: 'card_settlement', amountPaise: differencePaise},
    ],
  });
  await updatePayment(transaction.database, payment, {
    capturedPaise: payment.capturedPaise + finalPaise,
    lossPaise: payment.lossPaise + lossPaise,
    releaseAt: null,
  });
  return {transactionId: payment.transactionId, status, declineCode: null};
}

/** A capture is never declined. A further capture of one authorization adds to it. */
export async function capturePayment(
  transaction: LockedTransaction,
  payment: CardPayment,
  amountPaise: number,
): Promise<PaymentState> {
  const {transactionId, merchantName} = payment;
  if (payment.status !== 'pending' || amountPaise !== payment.authorizedPaise) {
    await notifyOfPayment(transaction, payment, {
      kind: 'card_adjusted',
      values: {
        transactionId,
        merchantName,
        amountPaise: payment.capturedPaise + amountPaise,
      },
    });
  }
  return settleHold(transaction, payment, 'posted', amountPaise);
}

/** Returns a pending payment's hold. A payment in any other status holds nothing. */
export async function reversePayment(
  transaction: LockedTransaction,
  payment: CardPayment,
): Promise<PaymentState> {
  if (payment.status !== 'pending') {
    return payment;
  }
  const {transactionId, merchantName, authorizedPaise} = payment;
  await notifyOfPayment(transaction, payment, {
    kind: 'card_reversed',
    values: {transactionId, merchantName, amountPaise: authorizedPaise},
  });
  return settleHold(transaction, payment, 'reversed', 0);
}

/** Returns the child's account, or the wallet if the child has been deleted. */
async function getRefundAccount(
  database: Database,
  payment: CardPayment,
): Promise<CustomerAccount> {
  const accounts = database.selectFrom('accounts').select(['id', 'type']);
  const childAccount = await accounts
    .where('userId', '=', payment.childUserId)
    .executeTakeFirst();
  return (
    childAccount ??
    accounts
      .where('familyId', '=', payment.familyId)
      .where('type', '=', 'parent_wallet')
      .executeTakeFirstOrThrow()
  );
}

/** Refunds the family up to what it paid. The rest repays card losses. */
export async function refundPayment(
  transaction: LockedTransaction,
  payment: CardPayment,
  amountPaise: number,
): Promise<PaymentState> {
  const {database} = transaction;
  const {familyId, childUserId, merchantName, channel, category} = payment;
  if (payment.status !== 'posted') {
    throw new ApiError(
      'event_out_of_order',
      'authorizationId has no capture yet; deliver the event again',
    );
  }
  const refundablePaise = payment.capturedPaise - payment.refundedPaise;
  if (amountPaise > refundablePaise) {
    throw new RefusalError(
      'invalid_value',
      {reason: 'refund_too_large', maximumPaise: refundablePaise},
      {field: 'amountPaise'},
    );
  }

  const familyPaise = Math.min(
    amountPaise,
    Math.max(refundablePaise - payment.lossPaise, 0),
  );
  const transactionId = randomUUID();
  await createLedgerTransactions(transaction, [
    {
      id: transactionId,
      familyId,
      childUserId,
      kind: 'card_refund',
      status: 'posted',
      amountPaise,
      merchantName,
      channel,
      category,
      refundedTransactionId: payment.transactionId,
      entries: [
        {systemAccount: 'card_settlement', amountPaise: -amountPaise},
        {
          account: await getRefundAccount(database, payment),
          amountPaise: familyPaise,
        },
        {systemAccount: 'card_losses', amountPaise: amountPaise - familyPaise},
      ],
    },
  ]);
  await updatePayment(database, payment, {
    refundedPaise: payment.refundedPaise + amountPaise,
    lossPaise: payment.lossPaise - (amountPaise - familyPaise),
  });
  if (familyPaise > 0) {
    await notifyOfPayment(transaction, payment, {
      kind: 'card_refunded',
      values: {transactionId, merchantName, amountPaise: familyPaise},
    });
  }
  return {transactionId, status: 'posted', declineCode: null};
}
