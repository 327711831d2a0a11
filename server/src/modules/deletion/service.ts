import {formatGrams, formatRupees, sumBy} from '@potli/common';
import type {ServerContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import {runFamilyWrite, type FamilyScope} from '../../core/family/scope';
import {deletePhoneSessions, type Caller} from '../../core/sessions/sessions';
import {ApiError} from '../../http/ApiError';
import {closeCard} from '../cards/issuing';
import {hasPendingPayment} from '../cards/queries';
import {listHoldings} from '../metals/holdings';
import {hasPendingTrade} from '../metals/queries';
import {listJars} from '../savings/queries';
import {getTaskSummary} from '../tasks/queries';
import {sumPendingTopups} from '../topups/queries';
import {eraseChild, eraseParent} from './erasure';

async function listChildBlockers(
  scope: FamilyScope,
  child: Member,
): Promise<(string | false)[]> {
  const {balancePaise} = child.account;
  const savedPaise = sumBy(
    await listJars(scope, child),
    jar => jar.balancePaise,
  );
  const {submittedCount} = await getTaskSummary(scope, child);
  return [
    balancePaise > 0 &&
      `Move the ${formatRupees(balancePaise)} balance back to your wallet.`,
    savedPaise > 0 &&
      `Take ${formatRupees(savedPaise)} out of the savings jars.`,
    submittedCount > 0 && 'Approve or reject the tasks waiting in Approvals.',
    (await hasPendingPayment(scope.database, child)) &&
      'Wait for a pending card payment to finish.',
  ];
}

async function listParentBlockers({
  database,
  parent,
  children,
}: FamilyScope): Promise<(string | false)[]> {
  const {balancePaise} = parent.account;
  return [
    children.length > 0 && "Delete your children's accounts first.",
    balancePaise > 0 &&
      `Your wallet still holds ${formatRupees(balancePaise)}.`,
    (await sumPendingTopups(database, parent.familyId)) > 0 &&
      'Wait for the money you are adding to be confirmed.',
  ];
}

/** Lists what prevents deleting `member`, in the user's words. */
export async function listDeletionBlockers(
  scope: FamilyScope,
  member: Member,
): Promise<string[]> {
  const holdings = await listHoldings(scope, member.id);
  const blockers = [
    ...(member.role === 'child'
      ? await listChildBlockers(scope, member)
      : await listParentBlockers(scope)),
    ...holdings.map(
      ({metal, milligrams}) =>
        milligrams > 0 &&
        `Sell the ${formatGrams(milligrams)} of ${metal} in the locker.`,
    ),
    (await hasPendingTrade(scope.database, member.id)) &&
      'Wait for a gold or silver trade to finish.',
  ];
  return blockers.filter(blocker => blocker !== false);
}

/** Erases a member's personal data and revokes their sessions. The ledger's amounts stay. */
export async function deleteMember(
  context: ServerContext,
  caller: Caller,
  selectMember: (scope: FamilyScope) => Member,
): Promise<void> {
  const sessionIds = await runFamilyWrite(context, caller, async scope => {
    const {database} = scope;
    const member = selectMember(scope);
    const blockers = await listDeletionBlockers(scope, member);
    if (blockers.length > 0) {
      throw new ApiError('deletion_blocked', blockers.join(' '));
    }
    if (member.role === 'child') {
      await closeCard(scope, member.account.id);
      await eraseChild(scope, member);
    } else {
      await eraseParent(scope);
    }
    return deletePhoneSessions(database, member.phone);
  });
  context.eventBus.publish(sessionIds);
}
