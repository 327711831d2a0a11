import {randomUUID} from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  decidePayment,
  getMerchantCategory,
  type CardAuthorization,
  type CardEventResult,
  type DeclineCode,
  type NotificationContent,
  type PaymentDecision,
} from '@potli/common';
import type {Selectable} from 'kysely';
import type {ServerContext} from '../../core/context';
import type {LockedTransaction} from '../../core/family/locking';
import type {Member} from '../../core/family/members';
import {
  createLedgerTransactions,
  type NewTransaction,
} from '../../core/ledger/posting';
import type {Database} from '../../database/createDatabase';
import type {Tables} from '../../database/tables';
import {ApiError, requireFound} from '../../http/ApiError';
import {runCardEvent, type PaymentState} from './events';
import {getSpendingState} from './limits';
import {loadCardMembers, notifyCardMembers} from './notifications';
import {consumeOverride, listCurrentOverrides} from './overrides';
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
  child: Member | undefined,
  authorization: CardAuthorization,
): Promise<PaymentDecision> {
  if (!child || card.closedAt !== null) {
    return {declineCode: 'card_closed'};
  }
  return decidePayment(
    await getSpendingState(transaction, child),
    authorization,
    await listCurrentOverrides(transaction, [child.id]),
  );
}

function buildAuthorizationNotification(
  authorization: CardAuthorization,
  transactionId: string,
  declineCode: DeclineCode | null,
): NotificationContent | null {
  const {amountPaise} = authorization;
  const merchantName = authorization.merchantName ?? '';
  if (amountPaise === 0) {
    return (
      declineCode && {
        kind: 'card_check_declined',
        values: {merchantName, declineCode},
      }
    );
  }
  const values = {transactionId, amountPaise, merchantName};
  return declineCode
    ? {kind: 'card_declined', values: {...values, declineCode}}
    : {kind: 'card_approved', values};
}

async function recordAuthorization(
  transaction: LockedTransaction,
  authorization: CardAuthorization,
): Promise<PaymentState> {
  const {database, now} = transaction;
  const {authorizationId, cardId, amountPaise, merchantCategoryCode, channel} =
    authorization;
  const card = await getCard(database, cardId);
  const {familyId, childUserId} = card;
  const members = await loadCardMembers(database, card);
  const {declineCode, declineValues, overrideId} = await decideAuthorization(
    transaction,
    card,
    members.child,
    authorization,
  );
  const transactionId = randomUUID();
  const status = declineCode ? 'declined' : 'pending';
  const heldPaise = declineCode ? 0 : amountPaise;
  const holdEntries = [
    {
      account: {id: card.accountId, type: 'child_account'},
      amountPaise: -heldPaise,
    },
    {systemAccount: 'card_settlement', amountPaise: heldPaise},
  ] satisfies NewTransaction['entries'];
  await createLedgerTransactions(transaction, [
    {
      id: transactionId,
      familyId,
      childUserId,
      kind: 'card_spend',
      status,
      amountPaise,
      merchantName: authorization.merchantName || null,
      merchantCategoryCode,
      channel,
      category: getMerchantCategory(merchantCategoryCode),
      declineCode,
      declineValues,
      details: overrideId ? {type: 'limit_override'} : undefined,
      // A card check names no account, so no history lists it.
      entries: amountPaise === 0 ? [] : holdEntries,
    },
  ]);
  const releaseAt =
    heldPaise > 0 ? addMilliseconds(now, AUTHORIZATION_LIFETIME_MS) : null;
  await database
    .insertInto('cardPayments')
    .values({authorizationId, transactionId, familyId, cardId, releaseAt})
    .execute();
  if (overrideId) {
    await consumeOverride(transaction, overrideId, transactionId);
  }
  const content = buildAuthorizationNotification(
    authorization,
    transactionId,
    declineCode,
  );
  if (content) {
    await notifyCardMembers(
      transaction,
      members,
      {...content, subjectId: declineCode ? transactionId : undefined},
      content,
    );
  }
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
