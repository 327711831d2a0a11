import {randomUUID} from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  DAYS_PER_WEEK,
  getIndiaDate,
  getIndiaTime,
  groupBy,
  MAX_WALLET_PAISE,
  sumBy,
} from '@potli/common';
import type {LockedTransaction} from '../../core/family/locking';
import {
  buildFamily,
  listMembers,
  loadFamily,
  type Family,
  type Member,
} from '../../core/family/members';
import {recordOutcome} from '../../core/notifications/outcomes';
import {createNotifications} from '../../core/notifications/service';
import type {Database} from '../../database/createDatabase';
import {countRows, isAnyOf} from '../../database/expressions';
import {
  listRunsSkippedSince,
  payRunsSkippedSince,
} from '../allowances/skippedRuns';
import {
  deleteAutoTopup,
  getLatestCheckDate,
  updateAutoTopup,
} from './autoTopupSettings';
import {
  findAutoTopup,
  listAutoTopups,
  sumPendingTopups,
  type AutoTopupRow,
  type TopupRow,
} from './queries';
import {listWeeklyCosts, sumFamilyCosts} from './weeklyNeed';

const NOTICE_PERIOD_MS = DAY_MS;
const MAX_WEEKLY_CHARGE_COUNT = 2;
const MAX_FAILURE_COUNT = 2;

/** True if the wallet and its pending top-ups are below `needPaise`, and have room for the rule's amount. */
async function needsTopup(
  database: Database,
  {familyId, wallet}: Family,
  rule: AutoTopupRow,
  needPaise: number,
): Promise<boolean> {
  const fundsPaise =
    wallet.balancePaise + (await sumPendingTopups(database, familyId));
  return (
    fundsPaise < needPaise && fundsPaise + rule.amountPaise <= MAX_WALLET_PAISE
  );
}

async function hasChargeCapacity(
  database: Database,
  familyId: string,
  chargeAt: Date,
): Promise<boolean> {
  const {rowCount} = await database
    .selectFrom('topups')
    .select(countRows().as('rowCount'))
    .where('familyId', '=', familyId)
    .where('noticedAt', 'is not', null)
    .where('createdAt', '>', addMilliseconds(chargeAt, -DAYS_PER_WEEK * DAY_MS))
    .executeTakeFirstOrThrow();
  return rowCount < MAX_WEEKLY_CHARGE_COUNT;
}

/** Runs the day's check for `familyIds`, and opens a notice for each wallet that is short. */
export async function checkWallets(
  transaction: LockedTransaction,
  familyIds: string[],
): Promise<void> {
  const {database, now} = transaction;
  const checkedOn = getLatestCheckDate(now);
  const chargeAt = addMilliseconds(now, NOTICE_PERIOD_MS);
  const rules = (await listAutoTopups(transaction, familyIds)).filter(
    rule => rule.checkedOn < checkedOn && !rule.noticeId && !rule.pausedUntil,
  );
  const costs = await listWeeklyCosts(transaction, familyIds);
  const members = groupBy(
    await listMembers(database, familyIds),
    member => member.familyId,
  );
  await database
    .updateTable('autoTopups')
    .set({checkedOn})
    .where(isAnyOf('familyId', familyIds))
    .execute();

  for (const rule of rules) {
    const {familyId, amountPaise, lastFour} = rule;
    const family = buildFamily(members.get(familyId) ?? []);
    if (
      (await needsTopup(
        database,
        family,
        rule,
        sumFamilyCosts(costs, familyId),
      )) &&
      (await hasChargeCapacity(database, familyId, chargeAt))
    ) {
      const noticeId = randomUUID();
      await updateAutoTopup(transaction, familyId, {noticeId, chargeAt});
      await createNotifications(transaction, [
        {
          recipients: family.parents.filter(({id}) => id === rule.userId),
          subjectId: noticeId,
          kind: 'auto_topup_scheduled',
          values: {
            amountPaise,
            lastFour,
            chargeOn: getIndiaDate(chargeAt),
            chargeTime: getIndiaTime(chargeAt),
          },
        },
      ]);
    }
  }
}

/** Ends each due notice of `familyIds`. If the wallet is still short, it records the top-up, which a job then charges. */
export async function recordDueCharges(
  transaction: LockedTransaction,
  familyIds: string[],
): Promise<void> {
  const {database, now} = transaction;
  const costs = await listWeeklyCosts(transaction, familyIds);
  for (const rule of await listAutoTopups(transaction, familyIds)) {
    const {familyId, userId, paymentMethodId, amountPaise, noticeId, chargeAt} =
      rule;
    if (!noticeId || !chargeAt || chargeAt > now) {
      continue;
    }
    const noticedAt = addMilliseconds(chargeAt, -NOTICE_PERIOD_MS);
    const family = await loadFamily(database, familyId);
    const skippedPaise = sumBy(
      await listRunsSkippedSince(database, family, noticedAt),
      run => run.amountPaise,
    );
    await updateAutoTopup(transaction, familyId, {
      noticeId: null,
      chargeAt: null,
    });
    if (
      await needsTopup(
        database,
        family,
        rule,
        sumFamilyCosts(costs, familyId) + skippedPaise,
      )
    ) {
      await database
        .insertInto('topups')
        .values({
          id: noticeId,
          idempotencyKey: noticeId,
          familyId,
          userId,
          paymentMethodId,
          amountPaise,
          status: 'pending',
          noticedAt,
          nextAttemptAt: now,
          createdAt: now,
        })
        .execute();
    } else {
      await recordOutcome(transaction, noticeId, 'covered');
    }
  }
}

export async function handleAutoChargeSuccess(
  transaction: LockedTransaction,
  {id, familyId}: TopupRow,
  noticedAt: Date,
): Promise<void> {
  await recordOutcome(transaction, id, 'paid');
  await updateAutoTopup(transaction, familyId, {failureCount: 0});
  await payRunsSkippedSince(transaction, familyId, noticedAt);
}

export async function handleAutoChargeFailure(
  transaction: LockedTransaction,
  {id, familyId, paymentMethodId, amountPaise}: TopupRow,
  parents: Member[],
): Promise<void> {
  const rule = await findAutoTopup(transaction, familyId);
  const failureCount =
    rule?.paymentMethodId === paymentMethodId ? rule.failureCount + 1 : 0;
  const isTurnedOff = failureCount >= MAX_FAILURE_COUNT;
  await recordOutcome(transaction, id, 'expired');
  await (isTurnedOff
    ? deleteAutoTopup(transaction, familyId)
    : updateAutoTopup(transaction, familyId, {failureCount}));
  await createNotifications(transaction, [
    {
      recipients: parents,
      kind: 'auto_topup_failed',
      values: {amountPaise, isTurnedOff},
    },
  ]);
}
