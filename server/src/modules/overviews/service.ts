import {
  calculateTotals,
  getIndiaDate,
  getPeriod,
  getSpendableTodayPaise,
  type ChildOverview,
  type ChildSummary,
  type Me,
  type ParentOverview,
} from '@potli/common';
import {sql} from 'kysely';
import type {ServerContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import {
  listChildIds,
  readFamilySnapshot,
  type FamilyScope,
} from '../../core/family/scope';
import {listActivity} from '../../core/ledger/activity';
import {listRecentOutcomes} from '../../core/notifications/outcomes';
import {
  countUnreadNotifications,
  listNotifications,
} from '../../core/notifications/queries';
import type {Caller} from '../../core/sessions/sessions';
import {requireFound} from '../../http/ApiError';
import {listAllowances, listRuns, listSkippedRuns} from '../allowances/queries';
import {findShortfall} from '../allowances/shortfall';
import {countApprovals} from '../approvals/queries';
import {findOpenCard} from '../cards/issuing';
import {buildSpendingState, listCardControls} from '../cards/limits';
import {listCurrentOverrides} from '../cards/overrides';
import {sumOutstandingPayments} from '../cards/queries';
import {listSignedOutChildIds} from '../devices/queries';
import {loadEntries} from '../history/entries';
import {listUnusedInvites} from '../invites/service';
import {listHoldings} from '../metals/holdings';
import {listOpenMetalRequests} from '../metals/orders';
import {listOpenMoneyRequests} from '../moneyRequests/service';
import {findParentInvite} from '../parents/queries';
import {getCurrentQuiz} from '../quizzes/queries';
import {buildJars, listJarRows} from '../savings/queries';
import {findRewardPrompt} from '../savings/rewardPrompt';
import {getTaskSummary} from '../tasks/queries';
import {findAutoTopup, sumPendingTopups} from '../topups/queries';

const RECENT_ENTRY_COUNT = 5;
const ALERT_NOTIFICATION_COUNT = 10;

async function listChildSummaries(
  scope: FamilyScope,
  children: Member[],
): Promise<ChildSummary[]> {
  const controls = await listCardControls(scope.database, children);
  const allowances = await listAllowances(scope.database, children);
  const familyActivity = await listActivity(
    scope.database,
    children,
    getPeriod('week', getIndiaDate(scope.now)),
  );
  const overrides = await listCurrentOverrides(
    scope,
    children.map(child => child.id),
  );
  return children.map(child => {
    const activity = familyActivity.filter(row => row.childUserId === child.id);
    const state = buildSpendingState(
      child,
      controls,
      activity,
      getIndiaDate(scope.now),
    );
    return {
      ...state,
      user: child,
      account: child.account,
      allowance:
        allowances.find(
          ({childAccountId}) => childAccountId === child.account.id,
        ) ?? null,
      weekTotals: calculateTotals(activity),
      spendableTodayPaise: getSpendableTodayPaise(state),
      limitOverrides: overrides.filter(
        ({childUserId}) => childUserId === child.id,
      ),
    };
  });
}

export async function getChildOverview(
  scope: FamilyScope,
  child: Member,
): Promise<ChildOverview> {
  const {database} = scope;
  const card = await findOpenCard(database, child.account.id);
  const runs = await listRuns(database, child.id, {limit: 1});
  const entries = await loadEntries(
    scope,
    child.account.id,
    sql`child_account_id = ${child.account.id}`,
    RECENT_ENTRY_COUNT,
  );
  const summary = requireFound(
    (await listChildSummaries(scope, [child]))[0],
    'child',
  );
  return {
    ...summary,
    isSmsEnabled: child.isSmsEnabled,
    parentName: scope.owner.displayName,
    otherParentName:
      scope.parents.find(parent => !parent.isOwner)?.displayName ?? null,
    cardLastFour: card?.lastFour ?? null,
    latestAllowanceRun: runs.items[0] ?? null,
    savingsJars: buildJars(
      child,
      await listJarRows(database, [child.id]),
      summary.allowance,
    ),
    rewardPrompt: await findRewardPrompt(scope, child),
    taskSummary: await getTaskSummary(scope, child),
    moneyRequests: await listOpenMoneyRequests(database, child.id),
    metalHoldings: await listHoldings(scope, child.id),
    metalRequests: await listOpenMetalRequests(database, child.id),
    quiz: await getCurrentQuiz(scope, child),
    recentEntries: entries,
    recentOutcomes: await listRecentOutcomes(scope, [child.id]),
  };
}

async function getParentOverview(scope: FamilyScope): Promise<ParentOverview> {
  const {familyId, wallet, member, parents} = scope;
  const children = await listChildSummaries(scope, scope.children);
  const openOverrides = children
    .flatMap(child => child.limitOverrides)
    .filter(({status}) => status === 'open');
  const allowances = children.flatMap(child => child.allowance ?? []);
  return {
    children,
    invites: await listUnusedInvites(scope),
    approvalCount: (await countApprovals(scope)) + openOverrides.length,
    outstandingPaise: await sumOutstandingPayments(scope.database, familyId),
    allowanceShortfall: findShortfall(allowances, wallet.balancePaise),
    ...(await listSkippedRuns(scope.database, listChildIds(scope))),
    autoTopup: await findAutoTopup(scope, familyId),
    pendingTopupPaise: await sumPendingTopups(scope.database, familyId),
    isSmsEnabled: member.isSmsEnabled,
    parents,
    isOwner: member.isOwner,
    parentInvite: await findParentInvite(scope),
    signedOutChildIds: await listSignedOutChildIds(scope),
  };
}

export async function getMe(
  context: ServerContext,
  caller: Caller,
): Promise<Me> {
  const {phone} = caller;
  if (caller.userId === null) {
    return {
      phone,
      user: null,
      account: null,
      parentOverview: null,
      childOverview: null,
      unreadNotificationCount: 0,
      unreadNotifications: [],
    };
  }
  return readFamilySnapshot(context, caller, getMemberHome);
}

async function getMemberHome(scope: FamilyScope): Promise<Me> {
  const {member} = scope;
  const unreadPage = await listNotifications(scope, {
    isUnreadOnly: true,
    limit: ALERT_NOTIFICATION_COUNT,
  });
  return {
    phone: member.phone,
    user: member,
    account: member.account,
    parentOverview:
      member.role === 'parent' ? await getParentOverview(scope) : null,
    childOverview:
      member.role === 'child' ? await getChildOverview(scope, member) : null,
    unreadNotificationCount: await countUnreadNotifications(scope),
    unreadNotifications: unreadPage.items,
  };
}
