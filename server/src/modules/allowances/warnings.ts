import {
  addDays,
  getLatestDueDate,
  type AllowanceShortfall,
} from '@potli/common';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {LockedTransaction} from '../../core/family/locking';
import {listMembers} from '../../core/family/members';
import {recordOutcome} from '../../core/notifications/outcomes';
import {
  createNotifications,
  type NewNotification,
} from '../../core/notifications/service';
import {isAnyOf} from '../../database/expressions';
import {getWarningInstant} from './queries';

interface WarningState {
  familyId: string;
  /** The payday of the family's open warning. */
  warnedDueOn: string | null;
  /** The payday that the wallet does not cover, once its warning time has been reached. */
  shortDueOn: string | null;
  shortfallPaise: number;
}

/** Lists the families whose open warning does not match their wallet. */
export async function listOutdatedWarnings(
  {database, now}: QueryContext,
  familyIds?: string[],
): Promise<WarningState[]> {
  const filterFamilies = (column: string): RawBuilder<SqlBool> =>
    familyIds ? isAnyOf(column, familyIds) : sql`true`;
  const nextDueOn = addDays(getLatestDueDate(now), 1);
  const {rows} = await sql<WarningState>`
    select family_id, warned_due_on, short_due_on, coalesce(shortfall_paise, 0) as shortfall_paise
    from (
      select family_id, next_run_on as short_due_on,
        (sum(amount_paise) - balance_paise)::bigint as shortfall_paise
      from allowances join accounts using (family_id)
      where ${getWarningInstant(nextDueOn) <= now} and next_run_on = ${nextDueOn}
        and type = 'parent_wallet' and ${filterFamilies('familyId')}
      group by family_id, next_run_on, balance_paise
      having sum(amount_paise) > balance_paise
    ) as shortfalls
    full join (
      select distinct subject_id as family_id, (content #>> '{values,dueOn}')::date as warned_due_on,
        (content #>> '{values,shortfallPaise}')::bigint as warned_paise
      from notifications
      where outcome is null and content ->> 'kind' = 'allowance_shortfall'
        and ${filterFamilies('subjectId')}
    ) as warnings using (family_id)
    where (warned_due_on, warned_paise) is distinct from (short_due_on, shortfall_paise)
  `.execute(database);
  return rows;
}

async function correctWarning(
  {database}: LockedTransaction,
  familyId: string,
  values: AllowanceShortfall,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({content: JSON.stringify({kind: 'allowance_shortfall', values})})
    .where('subjectId', '=', familyId)
    .where('outcome', 'is', null)
    .execute();
}

/** Corrects or closes each outdated warning, and warns each family that has become short. */
export async function updateWarnings(
  transaction: LockedTransaction,
  familyIds: string[],
): Promise<void> {
  const latestDueDate = getLatestDueDate(transaction.now);
  const states = await listOutdatedWarnings(transaction, familyIds);
  const shortfalls = new Map<string, AllowanceShortfall>();
  for (const {familyId, warnedDueOn, shortDueOn, shortfallPaise} of states) {
    if (shortDueOn && shortDueOn === warnedDueOn) {
      await correctWarning(transaction, familyId, {
        dueOn: shortDueOn,
        shortfallPaise,
      });
      continue;
    }
    if (warnedDueOn) {
      await recordOutcome(
        transaction,
        familyId,
        warnedDueOn > latestDueDate ? 'covered' : 'expired',
      );
    }
    if (shortDueOn) {
      shortfalls.set(familyId, {dueOn: shortDueOn, shortfallPaise});
    }
  }

  const members = await listMembers(transaction.database, [
    ...shortfalls.keys(),
  ]);
  await createNotifications(
    transaction,
    members.flatMap((recipient): NewNotification[] => {
      const values = shortfalls.get(recipient.familyId);
      return values && recipient.role === 'parent'
        ? [
            {
              recipients: [recipient],
              subjectId: recipient.familyId,
              kind: 'allowance_shortfall',
              values,
            },
          ]
        : [];
    }),
  );
}
