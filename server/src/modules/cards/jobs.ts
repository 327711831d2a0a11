import {sql} from 'kysely';
import type {JobContext, ServerContext} from '../../core/context';
import {runFamilyJob} from '../../core/family/familyJobs';
import type {LockedTransaction} from '../../core/family/locking';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import {runGatewayAttempts} from '../../jobs/gatewayAttempts';
import {collectPayment} from './collection';
import {getAuthorizedPayment} from './events';
import {reversePayment} from './settlement';

async function syncCard(
  {database, cardIssuer, eventBus}: ServerContext,
  cardId: string,
): Promise<void> {
  const card = await database
    .selectFrom('cards')
    .select(['familyId', 'childUserId', 'closedAt'])
    .where('id', '=', cardId)
    .executeTakeFirstOrThrow();
  const cardUpdate = database.updateTable('cards').where('id', '=', cardId);
  if (card.closedAt !== null) {
    await cardIssuer.closeCard(cardId);
    await cardUpdate.set({nextAttemptAt: null}).execute();
    return;
  }
  const {lastFour} = await cardIssuer.issueCard(cardId);
  // A card that was closed during the call keeps the attempt that closes it.
  await cardUpdate
    .set({lastFour, nextAttemptAt: null})
    .where('closedAt', 'is', null)
    .execute();
  eventBus.publish([card.familyId, card.childUserId]);
}

export function syncCardsWithIssuer(context: JobContext): Promise<void> {
  return runGatewayAttempts(context, 'cards', cardId =>
    syncCard(context, cardId),
  );
}

async function processExpiredHolds(
  transaction: LockedTransaction,
  familyIds: string[],
): Promise<void> {
  const {database, now} = transaction;
  const payments = await database
    .selectFrom('cardPayments')
    .select('authorizationId')
    .where(isAnyOf('familyId', familyIds))
    .where('releaseAt', '<=', now)
    .execute();
  for (const {authorizationId} of payments) {
    await reversePayment(
      transaction,
      await getAuthorizedPayment(database, authorizationId),
    );
  }
}

export function releaseExpiredHolds(context: JobContext): Promise<void> {
  const now = context.clock.getTime();
  return runFamilyJob(context, {
    listDueFamilies: () =>
      context.database
        .selectFrom('cardPayments')
        .select('familyId')
        .distinct()
        .where('releaseAt', '<=', now)
        .execute(),
    processFamilies: processExpiredHolds,
  });
}

/** Lists the payments that are partly owed and that an account can now pay toward, the oldest first. */
async function listCollectablePayments(
  database: Database,
  familyIds?: string[],
): Promise<{familyId: string; authorizationId: string}[]> {
  const {rows} = await sql<{familyId: string; authorizationId: string}>`
    select cards.family_id, authorization_id
    from card_payments
    join cards on cards.id = card_id
    join ledger_transactions on ledger_transactions.id = transaction_id
    where outstanding_paise > 0 and ${familyIds ? isAnyOf('cardPayments.familyId', familyIds) : true}
      and exists (
        select from accounts where balance_paise > 0 and id in (
          select cards.account_id
          union all select id from savings_jars where child_user_id = cards.child_user_id
          union all select id from accounts where family_id = cards.family_id and type = 'parent_wallet'
        )
      )
    order by sequence
  `.execute(database);
  return rows;
}

async function processOutstandingPayments(
  transaction: LockedTransaction,
  familyIds: string[],
): Promise<void> {
  const {database} = transaction;
  // Each collection clears a payment or empties its accounts, so the list shrinks.
  let [payment] = await listCollectablePayments(database, familyIds);
  while (payment) {
    await collectPayment(
      transaction,
      await getAuthorizedPayment(database, payment.authorizationId),
      'collection',
    );
    [payment] = await listCollectablePayments(database, familyIds);
  }
}

export function collectOutstandingPayments(context: JobContext): Promise<void> {
  return runFamilyJob(context, {
    listDueFamilies: () => listCollectablePayments(context.database),
    processFamilies: processOutstandingPayments,
  });
}
