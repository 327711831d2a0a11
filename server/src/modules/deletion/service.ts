import {sumBy, type EmptyResponse, type Refusal} from '@potli/common';
import type {Member} from '../../core/family/members';
import {revokeMemberSessions} from '../../core/family/membership';
import type {FamilyScope, LockedScope} from '../../core/family/scope';
import {RefusalError} from '../../http/ApiError';
import {closeCard} from '../cards/issuing';
import {hasPendingPayment, sumOutstandingPayments} from '../cards/queries';
import {getHeldMilligrams} from '../metals/holdings';
import {hasPendingTrade} from '../metals/queries';
import {listJars} from '../savings/queries';
import {getTaskSummary} from '../tasks/queries';
import {sumPendingTopups} from '../topups/queries';
import {eraseChild, eraseFamily, eraseParent} from './erasure';
import {removeParent} from './parentRemoval';

async function listChildBlockers(
  scope: FamilyScope,
  child: Member,
): Promise<(Refusal | false)[]> {
  const {balancePaise} = child.account;
  const savedPaise = sumBy(
    await listJars(scope, child),
    jar => jar.balancePaise,
  );
  const {submittedCount} = await getTaskSummary(scope, child);
  return [
    balancePaise > 0 && {reason: 'child_has_balance', balancePaise},
    savedPaise > 0 && {reason: 'child_has_savings', savedPaise},
    submittedCount > 0 && {reason: 'child_has_submitted_tasks'},
    (await hasPendingPayment(scope.database, child)) && {
      reason: 'card_payment_pending',
    },
  ];
}

async function listParentBlockers({
  database,
  familyId,
  wallet,
  children,
}: FamilyScope): Promise<(Refusal | false)[]> {
  const {balancePaise} = wallet;
  const outstandingPaise = await sumOutstandingPayments(database, familyId);
  return [
    outstandingPaise > 0 && {reason: 'payment_outstanding', outstandingPaise},
    children.length > 0 && {reason: 'family_has_children'},
    balancePaise > 0 && {reason: 'wallet_has_balance', balancePaise},
    (await sumPendingTopups(database, familyId)) > 0 && {
      reason: 'topup_pending',
    },
  ];
}

async function listMetalBlockers(
  {database}: FamilyScope,
  member: Member,
): Promise<(Refusal | false)[]> {
  const {gold, silver} = await getHeldMilligrams(database, member.id);
  return [
    gold > 0 && {reason: 'member_holds_gold', milligrams: gold},
    silver > 0 && {reason: 'member_holds_silver', milligrams: silver},
    (await hasPendingTrade(database, member.id)) && {reason: 'trade_pending'},
  ];
}

function findRemainingParent(
  {parents}: FamilyScope,
  member: Member,
): Member | undefined {
  return member.role === 'parent'
    ? parents.find(parent => parent !== member)
    : undefined;
}

/** Lists what prevents deleting `member`. */
export async function listDeletionBlockers(
  scope: FamilyScope,
  member: Member,
): Promise<Refusal[]> {
  if (findRemainingParent(scope, member)) {
    return [];
  }
  const blockers = [
    ...(member.role === 'child'
      ? await listChildBlockers(scope, member)
      : await listParentBlockers(scope)),
    ...(await listMetalBlockers(scope, member)),
  ];
  return blockers.filter(blocker => blocker !== false);
}

/** Erases a member's personal data and revokes their sessions. The ledger's amounts stay. */
export async function deleteMember(
  scope: LockedScope,
  member: Member,
): Promise<EmptyResponse> {
  const remainingParent = findRemainingParent(scope, member);
  if (remainingParent) {
    return removeParent(scope, member, remainingParent);
  }

  const [blocker] = await listDeletionBlockers(scope, member);
  if (blocker) {
    throw new RefusalError('deletion_blocked', blocker);
  }
  await revokeMemberSessions(scope, member);
  if (member.role === 'child') {
    await closeCard(scope, member.account.id);
    await eraseChild(scope, member);
  } else {
    await eraseFamily(scope);
    await eraseParent(scope, member);
  }
  return {};
}
