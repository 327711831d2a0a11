import type {MoneyRequest, NewMoneyRequest} from '@potli/common';
import {sql} from 'kysely';
import {
  getChild,
  listChildIds,
  type LockedScope,
} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import {requireFound} from '../../http/ApiError';
import {
  closeRequest,
  requireRequestCapacity,
  type ClosedRequestStatus,
} from '../requests/service';
import {createTransfer} from '../transfers/service';

export async function listOpenMoneyRequests(
  database: Database,
  childUserId: string,
): Promise<MoneyRequest[]> {
  const {rows} = await sql<MoneyRequest>`
    select id, child_user_id, amount_paise, reason, status, created_at from money_requests
    where child_user_id = ${childUserId} and status = 'open'
    order by created_at desc
  `.execute(database);
  return rows;
}

export async function createMoneyRequest(
  scope: LockedScope,
  {amountPaise, reason}: NewMoneyRequest,
): Promise<MoneyRequest> {
  const {database, member: child, parents, now} = scope;
  await requireRequestCapacity(scope);
  const request = await database
    .insertInto('moneyRequests')
    .values({
      childUserId: child.id,
      amountPaise,
      reason,
      status: 'open',
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await createNotifications(scope, [
    {
      recipients: parents,
      child,
      subjectId: request.id,
      kind: 'money_requested',
      values: {amountPaise, reason},
    },
  ]);
  return request;
}

async function closeMoneyRequest(
  scope: LockedScope,
  requestId: string,
  status: ClosedRequestStatus,
  rejectReason?: string,
): Promise<MoneyRequest> {
  const request = requireFound(
    await scope.database
      .selectFrom('moneyRequests')
      .selectAll()
      .where('id', '=', requestId)
      .where(isAnyOf('childUserId', listChildIds(scope)))
      .executeTakeFirst(),
    'money request',
  );
  await closeRequest(scope, 'moneyRequests', request, status, rejectReason);
  return {...request, status};
}

export function cancelMoneyRequest(
  scope: LockedScope,
  requestId: string,
): Promise<MoneyRequest> {
  return closeMoneyRequest(scope, requestId, 'cancelled');
}

export async function approveMoneyRequest(
  scope: LockedScope,
  requestId: string,
): Promise<MoneyRequest> {
  const request = await closeMoneyRequest(scope, requestId, 'approved');
  await createTransfer(scope, 'to_child', {
    childUserId: request.childUserId,
    amountPaise: request.amountPaise,
    note: request.reason,
  });
  return request;
}

export async function rejectMoneyRequest(
  scope: LockedScope,
  requestId: string,
  reason: string | undefined,
): Promise<MoneyRequest> {
  const request = await closeMoneyRequest(scope, requestId, 'rejected', reason);
  const child = getChild(scope, request.childUserId);
  await createNotifications(scope, [
    {
      recipients: [child],
      child,
      kind: 'money_request_rejected',
      values: {
        amountPaise: request.amountPaise,
        reason: reason || null,
        requestReason: request.reason,
      },
    },
  ]);
  return request;
}
