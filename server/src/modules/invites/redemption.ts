import {randomUUID} from 'node:crypto';
import {DEFAULT_LIMITS} from '@potli/common';
import type {Selectable} from 'kysely';
import type {ServerContext} from '../../core/context';
import {
  createQueryContext,
  runInLockedFamily,
  type LockedTransaction,
  type QueryContext,
} from '../../core/family/locking';
import {
  createAlreadyInFamilyError,
  insertMember,
  linkPhone,
  loadChildLookup,
} from '../../core/family/members';
import {eraseStoredText} from '../../core/idempotency/storedResponses';
import {createNotifications} from '../../core/notifications/service';
import {consumeRateLimit} from '../../core/sessions/rateLimits';
import type {Caller} from '../../core/sessions/sessions';
import type {Tables} from '../../database/tables';
import {RefusalError} from '../../http/ApiError';
import {requestCard} from '../cards/issuing';
import {insertJar} from '../savings/service';

type InviteRow = Selectable<Tables['invites']>;

async function getRedeemableInvite(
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
  phone: string,
): Promise<void> {
  const {database, now} = transaction;
  const {familyId} = invite;
  const accountId = await insertMember(database, {
    id: childUserId,
    familyId,
    role: 'child',
    name: invite.childName,
    displayName: invite.childDisplayName,
    dob: invite.childDob,
    phone,
    createdAt: now,
  });
  await database
    .insertInto('spendingLimits')
    .values({accountId, ...DEFAULT_LIMITS})
    .execute();
  await insertJar(database, familyId, {
    childUserId,
    goalName: 'My savings',
    icon: 'piggy-bank',
    isPrimary: true,
  });
  await requestCard(transaction, {familyId, childUserId, accountId});
}

export async function redeemInvite(
  context: ServerContext,
  {userId, phone}: Caller,
  code: string,
): Promise<{id: string}> {
  if (userId !== null) {
    throw createAlreadyInFamilyError();
  }
  await consumeRateLimit(context, 'invite_redemption', phone);
  const {familyId} = await getRedeemableInvite(
    createQueryContext(context),
    code,
  );

  return runInLockedFamily(context, familyId, async transaction => {
    const {database, now} = transaction;
    const invite = await getRedeemableInvite(transaction, code);
    const childUserId = invite.childUserId ?? randomUUID();
    if (invite.childUserId === null) {
      await createChild(transaction, invite, childUserId, phone);
    } else {
      await linkPhone(database, childUserId, phone);
    }
    await database
      .updateTable('invites')
      .set({usedAt: now, childUserId})
      .where('id', '=', invite.id)
      .execute();

    await eraseStoredText(transaction, familyId, [invite.id]);

    const getParentAndChild = await loadChildLookup(database, [familyId]);
    const {parent, child} = getParentAndChild(childUserId);
    await createNotifications(transaction, [
      {recipient: parent, child, kind: 'child_joined', values: {phone}},
    ]);
    return {id: childUserId};
  });
}
