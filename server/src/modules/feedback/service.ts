import type {Feedback, NewFeedback, Page, PageQuery} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {getMembership} from '../../core/family/scope';
import {consumeRateLimit} from '../../core/sessions/rateLimits';
import type {Caller} from '../../core/sessions/sessions';
import type {Database} from '../../database/createDatabase';
import {fetchPage} from '../../database/pagination';

export async function createFeedback(
  context: ServerContext,
  caller: Caller,
  feedback: NewFeedback,
): Promise<{id: string}> {
  await consumeRateLimit(context, 'feedback', caller.phone);
  return context.database
    .insertInto('feedback')
    .values({
      ...feedback,
      userId: getMembership(caller).userId,
      createdAt: context.clock.getTime(),
    })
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
