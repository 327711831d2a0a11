import {
  addDays,
  DAYS_PER_WEEK,
  getIndiaDate,
  hasOccurrenceOn,
  listDates,
  listRunDates,
  sumBy,
} from '@potli/common';
import {sql, type NotNull, type SqlBool} from 'kysely';
import type {QueryContext} from '../../core/context';
import {isAnyOf} from '../../database/expressions';
import type {DefinitionRow} from '../tasks/queries';

interface Cost {
  familyId: string;
  amountPaise: number;
}

/** Lists what each of `familyIds` pays in the seven days after today, and the rewards that wait for approval. */
export async function listWeeklyCosts(
  {database, now}: QueryContext,
  familyIds: string[],
): Promise<Cost[]> {
  const dates = listDates(addDays(getIndiaDate(now), 1), DAYS_PER_WEEK);
  const lastDate = addDays(getIndiaDate(now), DAYS_PER_WEEK);
  const childIds = database
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('familyId', familyIds));
  const allowances = await database
    .selectFrom('allowances')
    .selectAll()
    .where(isAnyOf('familyId', familyIds))
    .where('nextRunOn', 'is not', null)
    .$narrowType<{nextRunOn: NotNull}>()
    .execute();
  const definitions = await database
    .selectFrom('taskDefinitions')
    .selectAll()
    .where('childUserId', 'in', childIds)
    .where('repeat', '=', 'daily')
    .execute();
  const pauses = await database
    .selectFrom('taskPauses')
    .selectAll()
    .where('childUserId', 'in', childIds)
    .execute();
  const tasks = await database
    .selectFrom('tasks')
    .select(['familyId', 'rewardPaise as amountPaise'])
    .where('childUserId', 'in', childIds)
    .where(
      sql<SqlBool>`status in ('open', 'rejected', 'submitted') and (status <> 'open' or repeat = 'once' and occurrence_date <= ${lastDate})`,
    )
    .execute();

  function countOccurrences({childUserId, weekdays}: DefinitionRow): number {
    const pause =
      pauses.find(candidate => candidate.childUserId === childUserId) ?? null;
    return dates.filter(date => hasOccurrenceOn({weekdays, pause}, date))
      .length;
  }

  return [
    ...allowances.map(rule => ({
      familyId: rule.familyId,
      amountPaise:
        rule.amountPaise *
        listRunDates(rule.weekday, rule.nextRunOn, lastDate).length,
    })),
    ...definitions.map(definition => ({
      familyId: definition.familyId,
      amountPaise: definition.rewardPaise * countOccurrences(definition),
    })),
    ...tasks,
  ];
}

export function sumFamilyCosts(costs: Cost[], familyId: string): number {
  return sumBy(costs, cost =>
    cost.familyId === familyId ? cost.amountPaise : 0,
  );
}
