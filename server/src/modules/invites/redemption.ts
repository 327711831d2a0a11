import {randomUUID} from 'node:crypto';
import {
  DEFAULT_LIMITS,
  type Locale,
  type NotificationContent,
} from '@potli/common';
import type {Selectable} from 'kysely';
import {
  createQueryContext,
  type QueryContext,
  type ServerContext,
} from '../../core/context';
import {
  runInLockedFamily,
  type LockedTransaction,
} from '../../core/family/locking';
import {findMember, loadFamily} from '../../core/family/members';
import {
  attachPhone,
  requireUnattachedPhone,
} from '../../core/family/membership';
import {eraseStoredText} from '../../core/idempotency/storedResponses';
import {createNotifications} from '../../core/notifications/service';
import {
  consumeRateLimits,
  getFixedLimit,
  hashSubject,
} from '../../core/sessions/rateLimits';
import type {Caller} from '../../core/sessions/sessions';
import type {Tables} from '../../database/tables';
import {RefusalError} from '../../http/ApiError';
import {requestCard} from '../cards/issuing';
import {insertDefaultJar} from '../savings/jars';

type InviteRow = Selectable<Tables['invites']>;

export async function getRedeemableInvite(
  {database, now}: QueryContext,
  code: string,
): Promise<InviteRow> {
  const invite = await database
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirst();
  if (!invite) {
    throw new RefusalError('invite_invalid');
  }
  if (invite.usedAt !== null) {
    throw new RefusalError('invite_invalid', {reason: 'invite_used'});
  }
  if (invite.expiresAt <= now) {
    throw new RefusalError('invite_invalid', {reason: 'invite_expired'});
  }
  return invite;
}

async function createChild(
  transaction: LockedTransaction,
  invite: InviteRow,
  childUserId: string,
  locale: Locale,
): Promise<void> {
  const {database, now} = transaction;
  const {familyId} = invite;
  await database
    .insertInto('users')
    .values({
      id: childUserId,
      familyId,
      role: 'child',
      name: invite.childName,
      displayName: invite.childDisplayName,
      dob: invite.childDob,
      locale,
      createdAt: now,
    })
    .execute();
  const {id: accountId} = await database
    .insertInto('accounts')
    .values({familyId, userId: childUserId, type: 'child_account'})
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('spendingLimits')
    .values({accountId, ...DEFAULT_LIMITS})
    .execute();
  await insertDefaultJar(transaction, {id: childUserId, familyId, locale});
  await requestCard(transaction, {familyId, childUserId, accountId});
}

export async function announceJoinedChild(
  transaction: LockedTransaction,
  familyId: string,
  childUserId: string,
  content: NotificationContent,
): Promise<void> {
  const family = await loadFamily(transaction.database, familyId);
  await createNotifications(transaction, [
    {
      recipients: family.parents,
      child: findMember(family, childUserId),
      ...content,
    },
  ]);
}

/** Marks the invite as used, and creates its child unless they exist. Returns the child's id. */
export async function consumeInvite(
  transaction: LockedTransaction,
  code: string,
  locale: Locale,
): Promise<string> {
  const invite = await getRedeemableInvite(transaction, code);
  const childUserId = invite.childUserId ?? randomUUID();
  if (invite.childUserId === null) {
    await createChild(transaction, invite, childUserId, locale);
  }
  await transaction.database
    .updateTable('invites')
    .set({usedAt: transaction.now, childUserId})
    .where('id', '=', invite.id)
    .execute();
  await eraseStoredText(transaction, invite.familyId, [invite.id]);
  return childUserId;
}

export async function redeemInvite(
  context: ServerContext,
  caller: Caller,
  code: string,
): Promise<{id: string}> {
  const phone = requireUnattachedPhone(caller);
  await consumeRateLimits(context, [
    getFixedLimit('invite_redemption', hashSubject(context, phone)),
  ]);
  const {familyId} = await getRedeemableInvite(
    createQueryContext(context),
    code,
  );

  return runInLockedFamily(context, familyId, async transaction => {
    const id = await consumeInvite(transaction, code, caller.locale);
    await attachPhone(transaction.database, id, phone);
    await announceJoinedChild(transaction, familyId, id, {
      kind: 'child_joined',
      values: {phone},
    });
    return {id};
  });
}
