import {randomUUID} from 'node:crypto';
import {
  type EmptyResponse,
  getAgeRefusal,
  getIndiaDate,
  MAX_PARENT_COUNT,
  type ParentInvite,
  type ParentRedemption,
} from '@potli/common';
import {
  createQueryContext,
  type QueryContext,
  type ServerContext,
} from '../../core/context';
import {requireUnusedDisplayName} from '../../core/family/displayNames';
import {
  type LockedTransaction,
  runInLockedFamily,
} from '../../core/family/locking';
import {loadFamily} from '../../core/family/members';
import {
  insertParent,
  requireUnattachedPhone,
} from '../../core/family/membership';
import type {FamilyScope, LockedScope} from '../../core/family/scope';
import {signalChildren} from '../../core/family/signals';
import {createNotifications} from '../../core/notifications/service';
import {
  consumeRateLimits,
  getFixedLimit,
  hashSubject,
} from '../../core/sessions/rateLimits';
import type {Caller} from '../../core/sessions/sessions';
import {
  ApiError,
  RefusalError,
  requireCapacity,
  requireValid,
} from '../../http/ApiError';
import {generateInviteCode} from '../invites/codes';

function requireOwner({member}: FamilyScope): void {
  if (!member.isOwner) {
    throw new ApiError('wrong_role', "route requires the family's owner");
  }
}

/** Replaces any earlier invite, so its code stops working. */
export async function inviteParent(
  scope: LockedScope,
  phone: string,
): Promise<ParentInvite> {
  const {database, familyId, parents, children, now} = scope;
  requireOwner(scope);
  requireCapacity(parents.length, MAX_PARENT_COUNT, 'too_many_parents');
  const isMemberPhone = [...parents, ...children].some(
    member => member.phone === phone,
  );
  requireValid('phone', isMemberPhone ? {reason: 'phone_in_family'} : null);

  const invite = {...generateInviteCode(now), phone};
  await database
    .insertInto('parentInvites')
    .values({...invite, familyId})
    .onConflict(conflict => conflict.column('familyId').doUpdateSet(invite))
    .execute();
  return invite;
}

export async function cancelParentInvite(
  {database}: LockedTransaction,
  familyId: string,
): Promise<EmptyResponse> {
  await database
    .deleteFrom('parentInvites')
    .where('familyId', '=', familyId)
    .execute();
  return {};
}

/** Returns the inviting family's id. A code for another number is refused like an unknown one. */
async function getInvitingFamilyId(
  {database, now}: QueryContext,
  code: string,
  phone: string,
): Promise<string> {
  const invite = await database
    .selectFrom('parentInvites')
    .select(['familyId', 'expiresAt'])
    .where('code', '=', code)
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (!invite) {
    throw new RefusalError('invite_invalid', {reason: 'parent_invite_unknown'});
  }
  if (invite.expiresAt <= now) {
    throw new RefusalError('invite_invalid', {reason: 'parent_invite_expired'});
  }
  return invite.familyId;
}

export async function redeemParentInvite(
  context: ServerContext,
  caller: Caller,
  {code, ...profile}: ParentRedemption,
): Promise<{id: string}> {
  const phone = requireUnattachedPhone(caller);
  const queryContext = createQueryContext(context);
  requireValid(
    'dob',
    getAgeRefusal('parent', profile.dob, getIndiaDate(queryContext.now)),
  );
  await consumeRateLimits(context, [
    getFixedLimit('invite_redemption', hashSubject(context, phone)),
  ]);
  const familyId = await getInvitingFamilyId(queryContext, code, phone);

  return runInLockedFamily(context, familyId, async transaction => {
    await getInvitingFamilyId(transaction, code, phone);
    if (profile.displayName) {
      await requireUnusedDisplayName(
        transaction,
        {familyId},
        'displayName',
        profile.displayName,
      );
    }
    const id = randomUUID();
    await insertParent(transaction, {id, familyId, phone}, profile);
    await cancelParentInvite(transaction, familyId);

    const {parents, children} = await loadFamily(
      transaction.database,
      familyId,
    );
    signalChildren(transaction, children);
    await createNotifications(
      {...transaction, actorUserId: id},
      parents.map(parent => ({
        recipients: [parent],
        kind: parent.id === id ? 'family_joined' : 'parent_joined',
        values: {},
      })),
    );
    return {id};
  });
}
