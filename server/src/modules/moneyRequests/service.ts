import type {MoneyRequest, NewMoneyRequest} from '@potli/common';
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

export function listOpenMoneyRequests(
  database: Database,
  childUserId: string,
): Promise<MoneyRequest[]> {
  return database
    .selectFrom('moneyRequests')
    .selectAll()
    .where('childUserId', '=', childUserId)
    .where('status', '=', 'open')
    .orderBy('createdAt', 'desc')
    .execute();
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
