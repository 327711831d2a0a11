import type {ServerContext} from '../../core/context';
import {runFamilyJob} from '../../core/family/familyJobs';
import type {LockedTransaction} from '../../core/family/locking';
import {isAnyOf} from '../../database/expressions';
import {runGatewayAttempts} from '../../jobs/gatewayAttempts';
import {getAuthorizedPayment} from './events';
import {reversePayment} from './settlement';

async function syncCard(
  {database, cardIssuer, eventBus}: ServerContext,
  cardId: string,
): Promise<void> {
  const card = await database
    .selectFrom('cards')
    .select(['familyId', 'closedAt'])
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
  eventBus.publish([card.familyId]);
}

export function syncCardsWithIssuer(context: ServerContext): Promise<void> {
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

export function releaseExpiredHolds(context: ServerContext): Promise<void> {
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
