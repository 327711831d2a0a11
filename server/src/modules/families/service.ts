import {randomUUID} from 'node:crypto';
import {
  type AccountStatus,
  type Appearance,
  getAgeRefusal,
  getIndiaDate,
  type LocaleChange,
  type Profile,
  type ProfileChange,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {requireUnusedDisplayName} from '../../core/family/displayNames';
import type {Member} from '../../core/family/members';
import {
  insertParent,
  requireUnattachedPhone,
} from '../../core/family/membership';
import {getChild, type LockedScope} from '../../core/family/scope';
import {signalChildren, signalOnlyCaller} from '../../core/family/signals';
import {createNotifications} from '../../core/notifications/service';
import type {Caller} from '../../core/sessions/sessions';
import {requireValid} from '../../http/ApiError';
import {translateDefaultJars} from '../savings/jars';

export async function createFamily(
  context: ServerContext,
  caller: Caller,
  profile: Profile,
): Promise<{id: string}> {
  const phone = requireUnattachedPhone(caller);
  const now = context.clock.getTime();
  requireValid('dob', getAgeRefusal('parent', profile.dob, getIndiaDate(now)));

  const familyId = randomUUID();
  const ownerUserId = randomUUID();
  await context.database.transaction().execute(async database => {
    await database
      .insertInto('families')
      .values({id: familyId, name: profile.name, ownerUserId, createdAt: now})
      .execute();
    await database
      .insertInto('accounts')
      .values({familyId, type: 'parent_wallet'})
      .execute();
    await insertParent(
      {database, now},
      {id: ownerUserId, familyId, phone},
      profile,
    );
  });
  return {id: familyId};
}

export async function updateProfile(
  scope: LockedScope,
  member: Member,
  change: ProfileChange,
): Promise<Profile> {
  const {database, now} = scope;
  const {name = member.name, dob = member.dob, displayName} = change;
  if (displayName && displayName !== member.displayName) {
    await requireUnusedDisplayName(
      scope,
      {familyId: member.familyId, userId: member.id},
      'displayName',
      displayName,
    );
  }
  // A child who has turned 18 since joining keeps the account.
  const wasEligible =
    dob === member.dob ||
    getAgeRefusal(member.role, dob, getIndiaDate(member.createdAt)) === null;
  if (!wasEligible) {
    requireValid('dob', getAgeRefusal(member.role, dob, getIndiaDate(now)));
  }
  const user = await database
    .updateTable('users')
    .set({name, dob, displayName: displayName === '' ? null : displayName})
    .where('id', '=', member.id)
    .returning('displayName')
    .executeTakeFirstOrThrow();
  if (member.role === 'parent') {
    signalChildren(scope, scope.children);
  }
  if (member.isOwner) {
    await database
      .updateTable('families')
      .set({name})
      .where('id', '=', member.familyId)
      .execute();
  } else {
    await database
      .updateTable('invites')
      .set({childName: name, childDob: dob})
      .where('childUserId', '=', member.id)
      .execute();
  }
  return {name, dob, displayName: user.displayName ?? name};
}

export async function setChildStatus(
  scope: LockedScope,
  childUserId: string,
  status: AccountStatus,
): Promise<void> {
  const child = getChild(scope, childUserId);
  if (child.account.status === status) {
    return;
  }
  await scope.database
    .updateTable('accounts')
    .set({status})
    .where('id', '=', child.account.id)
    .execute();
  await createNotifications(scope, [
    {
      recipients: [child],
      child,
      kind: status === 'frozen' ? 'account_frozen' : 'account_unfrozen',
      values: {},
    },
  ]);
}

export async function saveAppearance(
  {database, member}: LockedScope,
  appearance: Appearance,
): Promise<Appearance> {
  await database
    .updateTable('users')
    .set(appearance)
    .where('id', '=', member.id)
    .execute();
  return appearance;
}

export async function saveLocale(
  scope: LockedScope,
  change: LocaleChange,
): Promise<LocaleChange> {
  const {database, member} = scope;
  // A phone's language never replaces a choice.
  if (member.isLocaleChosen && !change.isChosen) {
    return change;
  }
  await database
    .updateTable('users')
    .set({locale: change.locale, isLocaleChosen: change.isChosen})
    .where('id', '=', member.id)
    .execute();
  const hasRenamedJar = await translateDefaultJars(
    scope,
    member,
    change.locale,
  );
  if (!hasRenamedJar) {
    signalOnlyCaller(scope);
  }
  return change;
}
