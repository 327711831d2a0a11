import type {RequestStatus} from '@potli/common';
import type {LockedScope} from '../../core/family/scope';
import {
  recordOutcome,
  requireUnhandled,
} from '../../core/notifications/outcomes';
import {requireCapacity} from '../../http/ApiError';
import {countOpenRequests} from './queries';

// The rules that every kind of request shares.

const MAX_OPEN_REQUEST_COUNT = 5;

export type ClosedRequestStatus = Exclude<RequestStatus, 'open'>;
type RequestTable = 'moneyRequests' | 'metalRequests' | 'limitOverrides';

/** Refuses if the calling child is at the limit of open requests, of all kinds together. */
export async function requireRequestCapacity({
  database,
  member,
}: LockedScope): Promise<void> {
  requireCapacity(
    await countOpenRequests(database, member.id),
    MAX_OPEN_REQUEST_COUNT,
    'too_many_open_requests',
  );
}

/** Moves an open request to its final `status`, or throws a 409. */
export async function closeRequest(
  scope: LockedScope,
  table: RequestTable,
  request: {id: string; status: string},
  status: ClosedRequestStatus,
  rejectReason?: string,
): Promise<void> {
  await requireUnhandled(scope, request, ['open']);
  await scope.database
    .updateTable(table)
    .set({status, rejectReason: rejectReason || null})
    .where('id', '=', request.id)
    .execute();
  await recordOutcome(scope, request.id, status);
}
