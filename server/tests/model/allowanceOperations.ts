import {
  addDays,
  addMilliseconds,
  getIndiaInstant,
  getWeekday,
  getWeekStart,
  HOUR_MS,
  sumBy,
} from '@potli/common';
import fc from 'fast-check';
import {requireSuccess} from '../../../dev/client/ApiClient';
import {
  getBalanceRefusal,
  listJarsByAge,
  moveMoney,
  type FamilyModel,
} from './familyModel';
import {
  childIndexArbitrary,
  defineOperation,
  getToday,
  indexArbitrary,
  mostlyTrueArbitrary,
  postMoneyWrite,
  selectRecentItem,
} from './operation';

export function applyPayment(
  {parent}: FamilyModel,
  {child, amountPaise, savingsPercent},
) {
  const payment = {balancePaise: 0};
  moveMoney(parent, payment, amountPaise);
  moveMoney(
    payment,
    child.jars[0],
    Math.floor((amountPaise * savingsPercent) / 100),
  );
  for (const jar of listJarsByAge(child)) {
    const capacityPaise = Math.max(
      (jar.targetPaise ?? Infinity) - jar.balancePaise,
      0,
    );
    moveMoney(
      payment,
      jar,
      Math.min(jar.autoDepositPaise, capacityPaise, payment.balancePaise),
    );
  }
  moveMoney(payment, child, payment.balancePaise);
}

function isAwaitingTopup(
  {server, parent, pendingTopups}: FamilyModel,
  rule,
  isDue,
) {
  let dueOn = rule.nextRunOn;
  while (isDue(findNextRunDate({...rule, lastRunOn: dueOn}, dueOn))) {
    dueOn = findNextRunDate({...rule, lastRunOn: dueOn}, dueOn);
  }
  const isRecent = (instant: Date) =>
    addMilliseconds(instant, HOUR_MS) > server.clock.getTime();
  const pendingPaise = sumBy(pendingTopups, topup =>
    isRecent(topup.createdAt) || isRecent(getIndiaInstant(dueOn, '06:00'))
      ? topup.amountPaise
      : 0,
  );
  return (
    rule.amountPaise > parent.balancePaise &&
    rule.amountPaise <= parent.balancePaise + pendingPaise
  );
}

export function applyAllowanceJob(family: FamilyModel) {
  const isDue = (date: string | null) =>
    date !== null &&
    getIndiaInstant(date, '06:00') <= family.server.clock.getTime();
  for (const rule of family.allowances) {
    if (isDue(rule.nextRunOn) && isAwaitingTopup(family, rule, isDue)) {
      return;
    }
    while (isDue(rule.nextRunOn)) {
      rule.lastRunOn = rule.nextRunOn;
      rule.nextRunOn = findNextRunDate(rule, rule.lastRunOn);
      const isLatestRun = !isDue(rule.nextRunOn);
      if (isLatestRun && rule.amountPaise <= family.parent.balancePaise) {
        applyPayment(family, rule);
      } else {
        family.skippedRuns.push({
          ...rule,
          dueOn: rule.lastRunOn,
          isClosed: false,
        });
      }
    }
  }
}

function findNextRunDate({weekday, lastRunOn}, today: string) {
  const lastRunWeek = lastRunOn && getWeekStart(lastRunOn);
  let date = today;
  while (getWeekday(date) !== weekday || getWeekStart(date) === lastRunWeek) {
    date = addDays(date, 1);
  }
  return date;
}

async function saveAllowance(family: FamilyModel, {childIndex, ...fields}) {
  const child = family.children[childIndex];
  const allowance = await requireSuccess(
    family.parent.client.put('/allowance', {
      childUserId: child.client.id,
      ...fields,
    }),
  );
  // A run that is already due is paid under the previous rule.
  applyAllowanceJob(family);
  let rule = family.allowances.find(candidate => candidate.child === child);
  if (!rule) {
    rule = {child, lastRunOn: null};
    family.allowances.push(rule);
  }
  Object.assign(rule, fields);
  const nextRunOn = findNextRunDate(rule, getToday(family));
  const keepsDate =
    rule.nextRunOn && getWeekStart(rule.nextRunOn) < getWeekStart(nextRunOn);
  if (!rule.enabled || !keepsDate) {
    rule.nextRunOn = rule.enabled ? nextRunOn : null;
  }
  applyAllowanceJob(family);
  expect(allowance.nextRunOn).toBe(rule.nextRunOn);
}

async function closeSkippedRun(family: FamilyModel, {index, action}) {
  const run = selectRecentItem(family.skippedRuns, index);
  if (!run) {
    return 'skipped';
  }
  const {parent} = family;
  const {items} = await requireSuccess(
    parent.client.get(
      `/allowance-runs?childUserId=${run.child.client.id}&limit=100`,
    ),
  );
  const {id} = items.find(({dueOn}) => dueOn === run.dueOn);
  const amountPaise = action === 'dismiss' ? 0 : run.amountPaise;
  const refusalCode = run.isClosed
    ? 'status_conflict'
    : getBalanceRefusal(parent, amountPaise);
  const [path, body] =
    action === 'payAll'
      ? ['/allowance-run-payments', {runIds: [id]}]
      : [`/allowance-runs/${id}/${action}`, {}];
  await postMoneyWrite(family, parent.client, path, body, refusalCode);
  run.isClosed ||= !refusalCode;
  if (!refusalCode && action !== 'dismiss') {
    applyPayment(family, run);
  }
}

export const ALLOWANCE_OPERATIONS = [
  defineOperation(3, saveAllowance, {
    childIndex: childIndexArbitrary,
    amountPaise: fc.integer({min: 1_00, max: 300_00}),
    weekday: fc.integer({min: 1, max: 7}),
    enabled: mostlyTrueArbitrary,
    savingsPercent: fc.constantFrom(0, 1, 33, 50, 100),
  }),
  defineOperation(3, closeSkippedRun, {
    index: indexArbitrary,
    action: fc.constantFrom('pay', 'payAll', 'dismiss'),
  }),
];
