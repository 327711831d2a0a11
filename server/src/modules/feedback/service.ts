import type {Feedback, NewFeedback, Page, PageQuery} from '@potli/common';
import type {LockedScope} from '../../core/family/scope';
import {signalOnlyCaller} from '../../core/family/signals';
import {
  getFixedLimit,
  recordLimitedAction,
} from '../../core/sessions/rateLimits';
import type {Database} from '../../database/createDatabase';
import {fetchPage} from '../../http/pagination';

export async function createFeedback(
  scope: LockedScope,
  feedback: NewFeedback,
): Promise<{id: string}> {
  const {database, member, now} = scope;
  signalOnlyCaller(scope);
  await recordLimitedAction(scope, getFixedLimit('feedback', member.id));
  return database
    .insertInto('feedback')
    .values({...feedback, userId: member.id, createdAt: now})
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function listFeedback(
  database: Database,
  query: PageQuery,
): Promise<Page<Feedback>> {
  return fetchPage(
    database
      .selectFrom('feedback')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('feedback')
      .select('phone'),
    'feedback',
    query,
  );
}
