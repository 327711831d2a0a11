import type {EmptyResponse, Refusal} from '@potli/common';
import type {Member} from '../../core/family/members';
import {revokeMemberSessions} from '../../core/family/membership';
import type {FamilyScope, LockedScope} from '../../core/family/scope';
import {RefusalError} from '../../http/ApiError';
import {closeCard} from '../cards/issuing';
import {hasPendingPayment, sumOutstandingPayments} from '../cards/queries';
import {getHeldMilligrams} from '../metals/holdings';
import {hasPendingTrade} from '../metals/queries';
import {listJarRows} from '../savings/queries';
import {getTaskSummary} from '../tasks/summary';
import {sumPendingTopups} from '../topups/queries';
import {sumPendingWithdrawals} from '../withdrawals/queries';
import {eraseChild, eraseFamily, eraseParent} from './erasure';
import {removeParent} from './parentRemoval';

async function listChildBlockers(
  scope: FamilyScope,
  child: Member,
): Promise<(Refusal | false)[]> {
  const {balancePaise} = child.account;
  const jars = await listJarRows(scope.database, [child.id]);
  const {submittedCount} = await getTaskSummary(scope, child);
  return [
    ...jars.map(
      (jar): Refusal | false =>
        jar.balancePaise > 0 && {
          reason: 'child_has_savings',
          savedPaise: jar.balancePaise,
          goalName: jar.goalName,
          subjectId: jar.id,
        },
    ),
    submittedCount > 0 && {reason: 'child_has_submitted_tasks'},
    (await hasPendingPayment(scope.database, child)) && {
      reason: 'card_payment_pending',
    },
    balancePaise > 0 && {reason: 'child_has_balance', balancePaise},
  ];
}

async function listParentBlockers({
  database,
  familyId,
  wallet,
  children,
}: FamilyScope): Promise<(Refusal | false)[]> {
  const {balancePaise} = wallet;
  const pendingPaise = await sumPendingWithdrawals(database, familyId);
  const outstandingPaise = await sumOutstandingPayments(database, familyId);
  return [
    outstandingPaise > 0 && {reason: 'payment_outstanding', outstandingPaise},
    ...children.map((child): Refusal => ({
      reason: 'family_has_children',
      name: child.displayName,
      subjectId: child.id,
    })),
    balancePaise > 0 && {reason: 'wallet_has_balance', balancePaise},
    (await sumPendingTopups(database, familyId)) > 0 && {
      reason: 'topup_pending',
    },
    pendingPaise > 0 && {reason: 'withdrawal_pending', pendingPaise},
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

/** Lists what prevents deleting `member`, in the order in which to resolve it. */
export async function listDeletionBlockers(
  scope: FamilyScope,
  member: Member,
): Promise<Refusal[]> {
  if (findRemainingParent(scope, member)) {
    return [];
  }
  const blockers = [
    ...(await listMetalBlockers(scope, member)),
    ...(member.role === 'child'
      ? await listChildBlockers(scope, member)
      : await listParentBlockers(scope)),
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
