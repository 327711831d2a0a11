import {
  addDays,
  DAYS_PER_WEEK,
  getIndiaDate,
  getIndiaInstant,
  getSavingsSharePaise,
  SAVINGS_AVERAGE_WEEK_COUNT,
  type SavingsJar,
} from '@potli/common';
import {sql} from 'kysely';
import type {QueryContext} from '../../core/family/locking';
import type {Member} from '../../core/family/members';
import {
  getChild,
  listChildIds,
  type FamilyScope,
} from '../../core/family/scope';
import {selectNetAmount} from '../../core/ledger/activity';
import type {CustomerAccount} from '../../core/ledger/posting';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import {requireFound} from '../../http/ApiError';

export interface OwnedJar extends SavingsJar {
  child: Member;
  account: CustomerAccount;
}

/** Lists a child's open jars, the primary one first. */
export async function listJars(
  {database, now}: QueryContext,
  child: Member,
): Promise<SavingsJar[]> {
  const firstDate = addDays(
    getIndiaDate(now),
    1 - SAVINGS_AVERAGE_WEEK_COUNT * DAYS_PER_WEEK,
  );
  const rows = await database
    .selectFrom('savingsJars')
    .innerJoin('accounts', 'accounts.id', 'savingsJars.id')
    .leftJoin('allowances', join =>
      join
        .onRef('allowances.childUserId', '=', 'savingsJars.childUserId')
        .on('nextRunOn', 'is not', null)
        .on('isPrimary', 'is', true),
    )
    .select([
      'savingsJars.id',
      'goalName',
      'icon',
      'targetPaise',
      'isPrimary',
      'balancePaise',
      'allowances.amountPaise',
      'savingsPercent',
      sql<number>`(
        select coalesce(sum(${selectNetAmount('jarAccountId')}), 0)::bigint
        from ledger_transactions
        where jar_account_id = savings_jars.id and created_at >= ${getIndiaInstant(firstDate)}
      )`.as('recentNetDepositsPaise'),
    ])
    .where('savingsJars.childUserId', '=', child.id)
    .where('closedAt', 'is', null)
    .orderBy('isPrimary', 'desc')
    .orderBy('savingsJars.sequence')
    .execute();
  return rows.map(({amountPaise, savingsPercent, ...jar}) => ({
    ...jar,
    childAccountId: child.account.id,
    allowanceSharePaise: getSavingsSharePaise(
      amountPaise ?? 0,
      savingsPercent ?? 0,
    ),
  }));
}

/** Returns an open jar that the caller may see, or throws a 404. */
export async function getJar(
  scope: FamilyScope,
  jarId: string,
): Promise<OwnedJar> {
  const row = await scope.database
    .selectFrom('savingsJars')
    .select('childUserId')
    .where('id', '=', jarId)
    .where(isAnyOf('childUserId', listChildIds(scope)))
    .executeTakeFirst();
  const child = getChild(scope, requireFound(row, 'savings jar').childUserId);
  const jar = (await listJars(scope, child)).find(({id}) => id === jarId);
  return {
    ...requireFound(jar, 'savings jar'),
    child,
    account: {id: jarId, type: 'savings_jar'},
  };
}

/** Returns each child's primary jar account, by the child's user id. */
export async function getPrimaryJarAccounts(
  database: Database,
  childUserIds: string[],
): Promise<Map<string, CustomerAccount>> {
  const jars = await database
    .selectFrom('savingsJars')
    .select(['id', 'childUserId'])
    .where(isAnyOf('childUserId', childUserIds))
    .where('isPrimary', 'is', true)
    .execute();
  return new Map(
    jars.map(({id, childUserId}) => [childUserId, {id, type: 'savings_jar'}]),
  );
}
