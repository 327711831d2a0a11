import type {EmptyResponse} from '@potli/common';
import type {Member} from '../../core/family/members';
import {revokeMemberSessions} from '../../core/family/membership';
import type {LockedScope} from '../../core/family/scope';
import {signalChildren} from '../../core/family/signals';
import {createNotifications} from '../../core/notifications/service';
import {ApiError, requireFound} from '../../http/ApiError';
import {transferHoldings} from '../metals/holdings';
import {eraseParent} from './erasure';

/**
 * Removes `parent` while `remainingParent` stays, and erases their own data.
 * Their metal was bought from the shared wallet, so it passes on with the ownership.
 */
export async function removeParent(
  scope: LockedScope,
  parent: Member,
  remainingParent: Member,
): Promise<EmptyResponse> {
  await transferHoldings(scope, parent, remainingParent);
  await scope.database
    .updateTable('families')
    .set({ownerUserId: remainingParent.id, name: remainingParent.name})
    .where('id', '=', scope.familyId)
    .execute();
  await revokeMemberSessions(scope, parent);
  await eraseParent(scope, parent);
  signalChildren(scope, scope.children);
  if (scope.member === parent) {
    await createNotifications(scope, [
      {recipients: [remainingParent], kind: 'parent_left', values: {}},
    ]);
  }
  return {};
}

/** The owner removes the other parent, or that parent leaves. */
export function removeSecondParent(
  scope: LockedScope,
  parentUserId: string,
): Promise<EmptyResponse> {
  const parent = requireFound(
    scope.parents.find(({id}) => id === parentUserId),
    'parent',
  );
  if (parent.isOwner) {
    throw new ApiError('wrong_role', 'the owner leaves only by DELETE /me');
  }
  return removeParent(scope, parent, scope.owner);
}
