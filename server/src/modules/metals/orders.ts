import {
  getIndiaDate,
  needsTradeApproval,
  type MetalOrder,
  type MetalRequest,
  type MetalRequestReceipt,
  type MetalTrade,
  type NewMetalTrade,
} from '@potli/common';
import {sql} from 'kysely';
import type {Member} from '../../core/family/members';
import {
  getChild,
  listChildIds,
  type LockedScope,
} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import {ApiError, requireFound} from '../../http/ApiError';
import {
  closeRequest,
  requireRequestCapacity,
  type ClosedRequestStatus,
} from '../requests/service';
import {getValidQuote} from './prices';
import {executeOrder, validateOrder} from './trades';

async function createMetalRequest(
  scope: LockedScope,
  order: MetalOrder,
): Promise<MetalRequestReceipt> {
  const {database, member: child, parents, now} = scope;
  await requireRequestCapacity(scope);
  const {id} = await database
    .insertInto('metalRequests')
    .values({...order, childUserId: child.id, status: 'open', createdAt: now})
    .returning('id')
    .executeTakeFirstOrThrow();
  await createNotifications(scope, [
    {
      recipients: parents,
      child,
      subjectId: id,
      kind: 'metal_requested',
      values: {...order, reason: null},
    },
  ]);
  return {requestId: id};
}

/** Trades at once, or asks the parent if the caller is a child under 13. */
export async function placeOrder(
  scope: LockedScope,
  {quoteId, side, amountPaise = 0, milligrams, childUserId}: NewMetalTrade,
): Promise<MetalTrade | MetalRequestReceipt> {
  const {member, now} = scope;
  const holder = childUserId ? getChild(scope, childUserId) : member;
  const quote = await getValidQuote(scope, quoteId);
  const order: MetalOrder = {
    metal: quote.metal,
    side,
    sizeUnit: milligrams ? 'milligrams' : 'paise',
    size: milligrams ?? amountPaise,
  };
  const quotedOrder = {
    ...order,
    quote,
    holder,
    isChildOrder: member.role === 'child',
  };
  if (
    quotedOrder.isChildOrder &&
    needsTradeApproval(member.dob, getIndiaDate(now))
  ) {
    await validateOrder(scope, quotedOrder);
    return createMetalRequest(scope, order);
  }
  return executeOrder(scope, quotedOrder);
}

export async function listOpenMetalRequests(
  database: Database,
  childUserId: string,
): Promise<MetalRequest[]> {
  const {rows} = await sql<MetalRequest>`
    select id, metal, side, size_unit, size from metal_requests
    where child_user_id = ${childUserId} and status = 'open'
    order by created_at desc
  `.execute(database);
  return rows;
}

async function closeMetalRequest(
  scope: LockedScope,
  requestId: string,
  status: ClosedRequestStatus,
  rejectReason?: string,
): Promise<{order: MetalOrder; child: Member}> {
  const row = await scope.database
    .selectFrom('metalRequests')
    .selectAll()
    .where('id', '=', requestId)
    .where(isAnyOf('childUserId', listChildIds(scope)))
    .executeTakeFirst();
  const {metal, side, sizeUnit, size, ...request} = requireFound(
    row,
    'metal request',
  );
  await closeRequest(scope, 'metalRequests', request, status, rejectReason);
  return {
    order: {metal, side, sizeUnit, size},
    child: getChild(scope, request.childUserId),
  };
}

export async function approveMetalRequest(
  scope: LockedScope,
  requestId: string,
  quoteId: string,
): Promise<MetalTrade> {
  const {order, child} = await closeMetalRequest(scope, requestId, 'approved');
  const quote = await getValidQuote(scope, quoteId);
  if (quote.metal !== order.metal) {
    throw new ApiError(
      'invalid_request',
      `quoteId: expected a ${order.metal} quote`,
      {field: 'quoteId'},
    );
  }
  return executeOrder(scope, {
    ...order,
    quote,
    holder: child,
    isChildOrder: true,
  });
}

export async function rejectMetalRequest(
  scope: LockedScope,
  requestId: string,
  reason: string | undefined,
): Promise<MetalRequestReceipt> {
  const {order, child} = await closeMetalRequest(
    scope,
    requestId,
    'rejected',
    reason,
  );
  await createNotifications(scope, [
    {
      recipients: [child],
      child,
      kind: 'metal_request_rejected',
      values: {...order, reason: reason || null},
    },
  ]);
  return {requestId};
}

export async function cancelMetalRequest(
  scope: LockedScope,
  requestId: string,
): Promise<MetalRequestReceipt> {
  await closeMetalRequest(scope, requestId, 'cancelled');
  return {requestId};
}
