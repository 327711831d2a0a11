import type {EmptyResponse, PhoneChange} from '@potli/common';
import type {ServerContext} from '../../core/context';
import type {LockedTransaction} from '../../core/family/locking';
import type {Family, Member} from '../../core/family/members';
import {setUserPhone} from '../../core/family/membership';
import {readFamilyScope, type LockedScope} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import type {Caller} from '../../core/sessions/sessions';
import {ApiError, requireField, requireValid} from '../../http/ApiError';
import {checkOtp} from './otp';

/** Checks both codes with no lock held, so that a wrong attempt counts. Returns the write that changes the number. */
export async function preparePhoneChange(
  context: ServerContext,
  caller: Caller,
  {phone, currentPhoneCode, newPhoneCode}: PhoneChange,
): Promise<(scope: LockedScope) => Promise<EmptyResponse>> {
  const currentPhone = (await readFamilyScope(context, caller)).member.phone;
  requireValid(
    'phone',
    phone === currentPhone ? {reason: 'phone_unchanged'} : null,
  );
  const markCurrentCodeAsUsed =
    currentPhone === null
      ? undefined
      : await checkOtp(
          context,
          currentPhone,
          requireField('currentPhoneCode', currentPhoneCode),
          'currentPhoneCode',
        );
  const markNewCodeAsUsed = await checkOtp(
    context,
    phone,
    newPhoneCode,
    'newPhoneCode',
  );

  return async scope => {
    if (scope.member.phone !== currentPhone) {
      throw new ApiError('status_conflict', 'phone changed during the request');
    }
    await replacePhone(scope, scope, scope.member, phone);
    await markCurrentCodeAsUsed?.(scope.database);
    await markNewCodeAsUsed(scope.database);
    return {};
  };
}

/** Also ends the sessions that `phone` opened before it belonged to `member`, and tells the parents. */
export async function replacePhone(
  transaction: LockedTransaction,
  {parents}: Family,
  member: Member,
  phone: string,
): Promise<void> {
  await setUserPhone(transaction.database, member.id, phone);
  await transaction.database
    .deleteFrom('sessions')
    .where('phone', '=', phone)
    .execute();
  await createNotifications({...transaction, actorUserId: member.id}, [
    {
      recipients: parents,
      child: member.role === 'child' ? member : undefined,
      kind: 'phone_changed',
      values: {phone},
    },
  ]);
}
