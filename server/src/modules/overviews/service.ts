import {
  calculateTotals,
  getIndiaDate,
  getSpendableTodayPaise,
  type ChildOverview,
  type ChildSummary,
  type Me,
  type ParentOverview,
} from '@potli/common';
import type {ServerContext} from '../../context';
import {
  findAllowance,
  listRecentSkippedRuns,
  listRuns,
} from '../allowances/queries';
import {findShortfall} from '../allowances/shortfall';
import {countApprovals} from '../approvals/queries';
import type {Caller} from '../auth/sessions';
import {findOpenCard} from '../cards/cards';
import {getLimits, sumDailyCapUsage} from '../cards/limits';
import type {Member} from '../families/members';
import {readFamilySnapshot, type FamilyScope} from '../families/scope';
import {listUnusedInvites} from '../invites/service';
import {listLedgerEntries} from '../ledger/history';
import {listHoldings} from '../metals/holdings';
import {listOpenMetalRequests} from '../metals/orders';
import {listOpenMoneyRequests} from '../moneyRequests/service';
import {
  countUnreadNotifications,
  listNotifications,
} from '../notifications/service';
import {getCurrentQuiz} from '../quizzes/queries';
import {listJars} from '../savings/queries';
import {listWeekActivity} from '../spending/service';
import {getTaskSummary} from '../tasks/queries';
import {sumPendingTopups} from '../topups/service';

const RECENT_ENTRY_COUNT = 5;
const ALERT_NOTIFICATION_COUNT = 10;

async function getChildSummary(
  scope: FamilyScope,
  child: Member,
): Promise<ChildSummary> {
  const {account} = child;
  const [limits, allowance, activity] = await Promise.all([
    getLimits(scope.database, child),
    findAllowance(scope.database, child),
    listWeekActivity(scope, child),
  ]);
  const dailyCapUsedPaise = sumDailyCapUsage(activity, getIndiaDate(scope.now));
  return {
    user: child,
    account,
    limits,
    allowance: allowance ?? null,
    weekTotals: calculateTotals(activity),
    spendableTodayPaise: getSpendableTodayPaise({
      account,
      limits,
      dailyCapUsedPaise,
    }),
  };
}

export async function getChildOverview(
  scope: FamilyScope,
  child: Member,
): Promise<ChildOverview> {
  const {database} = scope;
  const [
    summary,
    card,
    runs,
    savingsJars,
    taskSummary,
    moneyRequests,
    metalHoldings,
    metalRequests,
    quiz,
    entries,
  ] = await Promise.all([
    getChildSummary(scope, child),
    findOpenCard(database, child.account.id),
    listRuns(database, child.id, {limit: 1}),
    listJars(scope, child),
    getTaskSummary(scope, child),
    listOpenMoneyRequests(database, child.id),
    listHoldings(scope, child.id),
    listOpenMetalRequests(database, child.id),
    getCurrentQuiz(scope, child),
    listLedgerEntries(scope, child.account, {limit: RECENT_ENTRY_COUNT}),
  ]);
  return {
    ...summary,
    parentName: scope.parent.name,
    cardLastFour: card?.lastFour ?? null,
    latestAllowanceRun: runs.items[0] ?? null,
    savingsJars,
    taskSummary,
    moneyRequests,
    metalHoldings,
    metalRequests,
    quiz,
    recentEntries: entries.items,
  };
}

async function getParentOverview(scope: FamilyScope): Promise<ParentOverview> {
  const {parent} = scope;
  const [
    children,
    invites,
    approvalCount,
    skippedAllowanceRuns,
    pendingTopupPaise,
  ] = await Promise.all([
    Promise.all(scope.children.map(child => getChildSummary(scope, child))),
    listUnusedInvites(scope),
    countApprovals(scope),
    listRecentSkippedRuns(scope),
    sumPendingTopups(scope.database, parent.familyId),
  ]);
  const allowances = children.flatMap(child => child.allowance ?? []);
  return {
    children,
    invites,
    approvalCount,
    allowanceShortfall: findShortfall(allowances, parent.account.balancePaise),
    skippedAllowanceRuns,
    pendingTopupPaise,
    isSmsEnabled: parent.isSmsEnabled,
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
  return readFamilySnapshot(context, caller, scope =>
    getMemberHome(scope, phone),
  );
}

async function getMemberHome(scope: FamilyScope, phone: string): Promise<Me> {
  const {member} = scope;
  const [parentOverview, childOverview, unreadNotificationCount, unreadPage] =
    await Promise.all([
      member.role === 'parent' ? getParentOverview(scope) : null,
      member.role === 'child' ? getChildOverview(scope, member) : null,
      countUnreadNotifications(scope),
      listNotifications(scope, {
        isUnreadOnly: true,
        limit: ALERT_NOTIFICATION_COUNT,
      }),
    ]);
  return {
    phone,
    user: member,
    account: member.account,
    parentOverview,
    childOverview,
    unreadNotificationCount,
    unreadNotifications: unreadPage.items,
  };
}
