import type {CardDetails} from '@potli/common';
import type {ServerContext} from '../../core/context';
import type {LockedTransaction} from '../../core/family/locking';
import type {Member} from '../../core/family/members';
import {
  getFixedLimit,
  recordLimitedAction,
} from '../../core/sessions/rateLimits';
import type {Database} from '../../database/createDatabase';
import {RefusalError} from '../../http/ApiError';

/** Records a card. A job asks the issuer for it, so an issuer outage blocks nothing. */
export async function requestCard(
  {database, now}: LockedTransaction,
  owner: {familyId: string; childUserId: string; accountId: string},
): Promise<void> {
  await recordLimitedAction(
    {database, now},
    getFixedLimit('card_issue', owner.familyId),
  );
  await database
    .insertInto('cards')
    .values({...owner, nextAttemptAt: now})
    .execute();
}

/** Authorizations on the card are declined from now on. A job tells the issuer. */
export async function closeCard(
  {database, now}: LockedTransaction,
  accountId: string,
): Promise<void> {
  await database
    .updateTable('cards')
    .set({closedAt: now, nextAttemptAt: now})
    .where('accountId', '=', accountId)
    .where('closedAt', 'is', null)
    .execute();
}

export function findOpenCard(
  database: Database,
  accountId: string,
): Promise<{id: string; lastFour: string | null} | undefined> {
  return database
    .selectFrom('cards')
    .select(['id', 'lastFour'])
    .where('accountId', '=', accountId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
}

/** Relays the details from the issuer. They are never stored. */
export async function fetchCardDetails(
  {database, cardIssuer}: ServerContext,
  child: Member,
): Promise<CardDetails> {
  if (child.account.status === 'frozen') {
    throw new RefusalError('account_frozen');
  }
  const card = await findOpenCard(database, child.account.id);
  if (!card?.lastFour) {
    throw new RefusalError('card_not_issued');
  }
  return cardIssuer.getCardDetails(card.id);
}
