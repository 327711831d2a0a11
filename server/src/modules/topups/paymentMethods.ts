import {hasFields, pickChangedFields, type PaymentCard} from '@potli/common';
import {sql, type SqlBool} from 'kysely';
import type {Member} from '../../core/family/members';
import type {LockedScope} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import type {Database} from '../../database/createDatabase';
import {requireCapacity} from '../../http/ApiError';
import {deleteAutoTopup} from './autoTopupSettings';
import {findAutoTopup, listPaymentMethods, type TopupRow} from './queries';

const MAX_METHOD_COUNT = 5;

/** Records that the next charge saves `card`. Returns undefined if the caller has already saved it. */
export async function insertPendingMethod(
  scope: LockedScope,
  {number, expiryMonth, expiryYear}: PaymentCard,
): Promise<{id: string; token: string} | undefined> {
  const fields = {lastFour: number.slice(-4), expiryMonth, expiryYear};
  const methods = await listPaymentMethods(scope);
  if (methods.some(method => !hasFields(pickChangedFields(method, fields)))) {
    return undefined;
  }
  requireCapacity(methods.length, MAX_METHOD_COUNT, 'too_many_cards');
  return scope.database
    .insertInto('paymentMethods')
    .values({...fields, userId: scope.member.id, status: 'pending'})
    .returning(['id', 'token'])
    .executeTakeFirstOrThrow();
}

/** Keeps the card that `topup` was to save, if any, or forgets it if the charge failed. */
export async function resolvePendingMethod(
  database: Database,
  {paymentMethodId}: TopupRow,
  isCharged: boolean,
): Promise<void> {
  const isPendingMethod = sql<SqlBool>`id = ${paymentMethodId} and status = 'pending'`;
  await (
    isCharged
      ? database
          .updateTable('paymentMethods')
          .set({status: 'active'})
          .where(isPendingMethod)
      : database.deleteFrom('paymentMethods').where(isPendingMethod)
  ).execute();
}

/** Removes one card of `owner`, or all of them. A job deletes each at the gateway. */
export async function removePaymentMethods(
  scope: LockedScope,
  owner: Member,
  methodId?: string,
): Promise<void> {
  const {database, familyId, parents, now} = scope;
  const methods = await database
    .updateTable('paymentMethods')
    .set({status: 'removed', nextAttemptAt: now})
    .where(eb => eb.and({userId: owner.id, id: methodId}))
    .returning('id')
    .execute();
  const autoTopup = await findAutoTopup(scope, familyId);
  if (methods.some(({id}) => id === autoTopup?.paymentMethodId)) {
    await deleteAutoTopup(scope, familyId);
    await createNotifications(scope, [
      {
        recipients: parents.filter(parent => parent !== owner),
        kind: 'auto_topup_stopped',
        values: {},
      },
    ]);
  }
}
