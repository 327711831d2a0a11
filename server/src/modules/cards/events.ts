import {createHash} from 'node:crypto';
import {
  DEFAULT_LOCALE,
  type CardEvent,
  type CardEventResult,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  runInLockedFamily,
  type LockedTransaction,
} from '../../core/family/locking';
import {describeDecline} from '../../core/ledger/declines';
import type {Database} from '../../database/createDatabase';
import {ApiError} from '../../http/ApiError';
import {findPayment, type CardPayment} from './queries';

export type PaymentState = Pick<
  CardPayment,
  'transactionId' | 'status' | 'declineCode'
>;
type TypedCardEvent = CardEvent & {
  type: 'authorize' | 'capture' | 'reverse' | 'refund';
};

function buildEventResult(payment: PaymentState): CardEventResult {
  return {...payment, ...describeDecline(DEFAULT_LOCALE, payment)};
}

/** Applies an issuer's event once. A repeated `eventId` gets the stored result. */
export function runCardEvent(
  context: ServerContext,
  familyId: string,
  event: TypedCardEvent,
  applyEvent: (transaction: LockedTransaction) => Promise<PaymentState>,
): Promise<CardEventResult> {
  const {eventId} = event;
  const contentHash = createHash('sha256')
    .update(JSON.stringify(event))
    .digest();
  return runInLockedFamily(context, familyId, async transaction => {
    const {database, now} = transaction;
    const storedEvent = await database
      .selectFrom('cardEvents')
      .select(['contentHash', 'result'])
      .where('eventId', '=', eventId)
      .executeTakeFirst();
    if (storedEvent?.contentHash.equals(contentHash)) {
      return buildEventResult(storedEvent.result);
    }
    if (storedEvent) {
      throw new ApiError(
        'idempotency_key_reused',
        'eventId was used for a different event',
      );
    }
    const {transactionId, status, declineCode} = await applyEvent(transaction);
    const result = {transactionId, status, declineCode};
    await database
      .insertInto('cardEvents')
      .values({
        eventId,
        contentHash,
        result: JSON.stringify(result),
        createdAt: now,
      })
      .execute();
    return buildEventResult(result);
  });
}

export async function getAuthorizedPayment(
  database: Database,
  authorizationId: string,
): Promise<CardPayment> {
  const payment = await findPayment(database, authorizationId);
  if (!payment) {
    throw new ApiError(
      'event_out_of_order',
      'authorizationId has no authorization yet; deliver the event again',
    );
  }
  return payment;
}

/** Applies an event that follows an authorization, with the payment as it is under the lock. */
export async function runPaymentEvent(
  context: ServerContext,
  event: TypedCardEvent,
  applyEvent: (
    transaction: LockedTransaction,
    payment: CardPayment,
  ) => Promise<PaymentState>,
): Promise<CardEventResult> {
  const {familyId} = await getAuthorizedPayment(
    context.database,
    event.authorizationId,
  );
  return runCardEvent(context, familyId, event, async transaction =>
    applyEvent(
      transaction,
      await getAuthorizedPayment(transaction.database, event.authorizationId),
    ),
  );
}
