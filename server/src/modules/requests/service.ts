import type {RequestStatus} from '@potli/common';
import type {LockedScope} from '../../core/family/scope';
import {recordOutcome} from '../../core/notifications/outcomes';
import {requireCapacity, requireStatus} from '../../http/ApiError';

// The rules that money requests and metal requests share.

const MAX_OPEN_REQUEST_COUNT = 5;

export type ClosedRequestStatus = Exclude<RequestStatus, 'open'>;
type RequestTable = 'moneyRequests' | 'metalRequests';

/** Refuses if the calling child is at the limit of open requests, of both kinds together. */
export async function requireRequestCapacity({
  database,
  member,
}: LockedScope): Promise<void> {
  const openRequest = {childUserId: member.id, status: 'open'} as const;
  const openRequests = await database
    .selectFrom('moneyRequests')
    .select('id')
    .where(eb => eb.and(openRequest))
    .unionAll(
      database
        .selectFrom('metalRequests')
        .select('id')
        .where(eb => eb.and(openRequest)),
    )
    .execute();
  requireCapacity(
    openRequests.length,
    MAX_OPEN_REQUEST_COUNT,
    'too_many_open_requests',
  );
}

/** Moves an open request to its final `status`, or throws a 409. */
export async function closeRequest(
  scope: LockedScope,
  table: RequestTable,
  request: {id: string; status: RequestStatus},
  status: ClosedRequestStatus,
): Promise<void> {
  requireStatus(request.status, ['open']);
  await scope.database
    .updateTable(table)
    .set({status})
    .where('id', '=', request.id)
    .execute();
  await recordOutcome(scope, request.id, status);
}
