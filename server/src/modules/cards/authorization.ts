import {randomUUID} from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  getDeclineCode,
  getMerchantCategory,
  type CardAuthorization,
  type CardEventResult,
  type DeclineCode,
} from '@potli/common';
import type {Selectable} from 'kysely';
import type {ServerContext} from '../../core/context';
import type {LockedTransaction} from '../../core/family/locking';
import {listMembers} from '../../core/family/members';
import {createLedgerTransactions} from '../../core/ledger/posting';
import type {Database} from '../../database/createDatabase';
import type {Tables} from '../../database/tables';
import {ApiError, requireFound} from '../../http/ApiError';
import {notifyOfPayment, runCardEvent, type PaymentState} from './events';
import {getSpendingState} from './limits';
import {findPayment} from './queries';

const AUTHORIZATION_LIFETIME_MS = 7 * DAY_MS;

type CardRow = Selectable<Tables['cards']>;

async function getCard(database: Database, cardId: string): Promise<CardRow> {
  return requireFound(
    await database
      .selectFrom('cards')
      .selectAll()
      .where('id', '=', cardId)
      .executeTakeFirst(),
    'card',
  );
}

async function decideAuthorization(
  transaction: LockedTransaction,
  card: CardRow,
  {amountPaise, channel}: CardAuthorization,
): Promise<DeclineCode | null> {
  const members = await listMembers(transaction.database, [card.familyId]);
  const child = members.find(member => member.id === card.childUserId);
  if (!child || card.closedAt !== null) {
    return 'card_closed';
  }
  return getDeclineCode(
    await getSpendingState(transaction, child),
    amountPaise,
    channel,
  );
}

async function recordAuthorization(
  transaction: LockedTransaction,
  authorization: CardAuthorization,
): Promise<PaymentState> {
  const {database, now} = transaction;
  const {authorizationId, cardId, amountPaise, merchantName, channel} =
    authorization;
  const card = await getCard(database, cardId);
  const {familyId, childUserId} = card;
  const declineCode = await decideAuthorization(
    transaction,
    card,
    authorization,
  );
  const transactionId = randomUUID();
  const status = declineCode ? 'declined' : 'pending';
  const heldPaise = declineCode ? 0 : amountPaise;

  await createLedgerTransactions(transaction, [
    {
      id: transactionId,
      familyId,
      childUserId,
      kind: 'card_spend',
      status,
      amountPaise,
      merchantName,
      channel,
      category: getMerchantCategory(authorization.merchantCategoryCode),
      declineCode,
      entries: [
        {
          account: {id: card.accountId, type: 'child_account'},
          amountPaise: -heldPaise,
        },
        {systemAccount: 'card_settlement', amountPaise: heldPaise},
      ],
    },
  ]);
  const releaseAt = declineCode
    ? null
    : addMilliseconds(now, AUTHORIZATION_LIFETIME_MS);
  await database
    .insertInto('cardPayments')
    .values({authorizationId, transactionId, familyId, cardId, releaseAt})
    .execute();

  const values = {transactionId, amountPaise, merchantName};
  await notifyOfPayment(
    transaction,
    card,
    declineCode
      ? {
          kind: 'card_declined',
          values: {...values, declineCode},
        }
      : {kind: 'card_approved', values},
  );
  return {transactionId, status, declineCode};
}

export async function authorizePayment(
  context: ServerContext,
  authorization: CardAuthorization,
): Promise<CardEventResult> {
  const {familyId} = await getCard(context.database, authorization.cardId);
  return runCardEvent(
    context,
    familyId,
    {...authorization, type: 'authorize'},
    async transaction => {
      const payment = await findPayment(
        transaction.database,
        authorization.authorizationId,
      );
      if (!payment) {
        return recordAuthorization(transaction, authorization);
      }
      if (
        payment.cardId !== authorization.cardId ||
        payment.authorizedPaise !== authorization.amountPaise
      ) {
        throw new ApiError(
          'idempotency_key_reused',
          'authorizationId was used for a different payment',
        );
      }
      // The same authorization under a new eventId gets the original decision.
      return {...payment, status: payment.declineCode ? 'declined' : 'pending'};
    },
  );
}
