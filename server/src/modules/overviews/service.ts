import {
  awaitFields,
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
import {selectScalars} from '../../database/expressions';
import {requireFound} from '../../http/ApiError';
import {listAllowances, listRuns, listSkippedRuns} from '../allowances/queries';
import {findShortfall} from '../allowances/shortfall';
import {selectApprovalCount} from '../approvals/queries';
import {findOpenCard} from '../cards/issuing';
import {buildSpendingState, listCardControls} from '../cards/limits';
import {listCurrentOverrides} from '../cards/overrides';
import {selectOutstandingPaise} from '../cards/queries';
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
import {getTaskSummary} from '../tasks/summary';
import {findAutoTopup, selectPendingTopupPaise} from '../topups/queries';

const RECENT_ENTRY_COUNT = 5;
const ALERT_NOTIFICATION_COUNT = 10;

async function listChildSummaries(
  scope: FamilyScope,
  children: Member[],
): Promise<ChildSummary[]> {
  const [controls, allowances, familyActivity, overrides] = await Promise.all([
    listCardControls(scope.database, children),
    listAllowances(scope.database, children),
    listActivity(
      scope.database,
      children,
      getPeriod('week', getIndiaDate(scope.now)),
    ),
    listCurrentOverrides(
      scope,
      children.map(child => child.id),
    ),
  ]);
  return children.map(child => {
    const activity = familyActivity.filter(row => row.childUserId === child.id);
    const state = buildSpendingState(
      child,
      controls,
      activity,
      getIndiaDate(scope.now),
    );
    return {
      user: child,
      allowance:
        allowances.find(
          ({childAccountId}) => childAccountId === child.account.id,
        ) ?? null,
      weekTotals: calculateTotals(activity),
      spendableTodayPaise: getSpendableTodayPaise(state),
      limitOverrides: overrides.filter(
        ({childUserId}) => childUserId === child.id,
      ),
      ...state,
      account: child.account,
    };
  });
}

export async function getChildOverview(
  scope: FamilyScope,
  child: Member,
): Promise<ChildOverview> {
  const {database} = scope;
  const {summaries, card, runs, jars, ...fields} = await awaitFields({
    summaries: listChildSummaries(scope, [child]),
    card: findOpenCard(database, child.account.id),
    runs: listRuns(database, child.id, {limit: 1}),
    jars: listJarRows(database, [child.id]),
    rewardPrompt: findRewardPrompt(scope, child),
    taskSummary: getTaskSummary(scope, child),
    moneyRequests: listOpenMoneyRequests(database, child.id),
    metalHoldings: listHoldings(scope, child.id),
    metalRequests: listOpenMetalRequests(database, child.id),
    quiz: getCurrentQuiz(scope, child),
    recentEntries: loadEntries(
      scope,
      child.account.id,
      sql`child_account_id = ${child.account.id}`,
      RECENT_ENTRY_COUNT,
    ),
    recentOutcomes: listRecentOutcomes(scope, [child.id]),
  });
  const summary = requireFound(summaries[0], 'child');
  return {
    isSmsEnabled: child.isSmsEnabled,
    parentName: scope.owner.displayName,
    otherParentName:
      scope.parents.find(parent => !parent.isOwner)?.displayName ?? null,
    cardLastFour: card?.lastFour ?? null,
    latestAllowanceRun: runs.items[0] ?? null,
    savingsJars: buildJars(child, jars, summary.allowance),
    ...summary,
    ...fields,
  };
}

async function getParentOverview(scope: FamilyScope): Promise<ParentOverview> {
  const {database, familyId, wallet, member, parents} = scope;
  const {children, skippedRuns, totals, ...fields} = await awaitFields({
    children: listChildSummaries(scope, scope.children),
    skippedRuns: listSkippedRuns(database, listChildIds(scope)),
    totals: selectScalars(database, {
      approvalCount: selectApprovalCount(listChildIds(scope)),
      outstandingPaise: selectOutstandingPaise(familyId),
      pendingTopupPaise: selectPendingTopupPaise(familyId),
    }),
    invites: listUnusedInvites(scope),
    autoTopup: findAutoTopup(scope, familyId),
    parentInvite: findParentInvite(scope),
    signedOutChildIds: listSignedOutChildIds(scope),
  });
  const openOverrides = children
    .flatMap(child => child.limitOverrides)
    .filter(({status}) => status === 'open');
  const allowances = children.flatMap(child => child.allowance ?? []);
  return {
    children,
    ...fields,
    ...skippedRuns,
    ...totals,
    approvalCount: totals.approvalCount + openOverrides.length,
    allowanceShortfall: findShortfall(allowances, wallet.balancePaise),
    isSmsEnabled: member.isSmsEnabled,
    parents,
    isOwner: member.isOwner,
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
  const {unreadPage, ...overviews} = await awaitFields({
    unreadPage: listNotifications(scope, {
      isUnreadOnly: true,
      limit: ALERT_NOTIFICATION_COUNT,
    }),
    parentOverview: member.role === 'parent' ? getParentOverview(scope) : null,
    childOverview:
      member.role === 'child' ? getChildOverview(scope, member) : null,
  });
  return {
    phone: member.phone,
    user: member,
    account: member.account,
    unreadNotificationCount: unreadPage.nextCursor
      ? await countUnreadNotifications(scope)
      : unreadPage.items.length,
    unreadNotifications: unreadPage.items,
    ...overviews,
  };
}
