import type {
  InviteOtpVerification,
  Locale,
  OtpDelivery,
  Tokens,
} from '@potli/common';
import {createQueryContext, type ServerContext} from '../../core/context';
import {runInLockedFamily} from '../../core/family/locking';
import {findMember, loadFamily} from '../../core/family/members';
import {createSession} from '../../core/sessions/sessions';
import {requireFound} from '../../http/ApiError';
import {checkOtp, sendOtp, type OtpRequester} from '../auth/otp';
import {
  announceJoinedChild,
  consumeInvite,
  getRedeemableInvite,
} from './redemption';

// A child with no number joins with the invite code and a one-time code that the parent receives.

/** It differs from every phone number, so the code cannot open the parent's account. */
function getOtpSubject(inviteCode: string): string {
  return `invite:${inviteCode}`;
}

export async function sendInviteOtp(
  context: ServerContext,
  inviteCode: string,
  {ip}: OtpRequester,
): Promise<OtpDelivery> {
  const {familyId, inviterUserId, childName} = await getRedeemableInvite(
    createQueryContext(context),
    inviteCode,
  );
  const family = await loadFamily(context.database, familyId);
  const {phone, locale} = findMember(family, inviterUserId) ?? family.owner;
  return sendOtp(
    context,
    {ip, locale},
    {
      subject: getOtpSubject(inviteCode),
      // A renewed invite does not reset the limit, and the parent's own sign-in does not share it.
      limitSubject: familyId,
      phone: requireFound(phone ?? undefined, "parent's phone"),
      template: 'invite_otp',
      values: {childName},
    },
  );
}

export async function signInWithInvite(
  context: ServerContext,
  {inviteCode, code, deviceName}: InviteOtpVerification,
  locale: Locale,
): Promise<Tokens> {
  const {familyId} = await getRedeemableInvite(
    createQueryContext(context),
    inviteCode,
  );
  const markCodeAsUsed = await checkOtp(
    context,
    getOtpSubject(inviteCode),
    code,
  );

  return runInLockedFamily(context, familyId, async transaction => {
    await markCodeAsUsed(transaction.database);
    const userId = await consumeInvite(transaction, inviteCode, locale);
    await announceJoinedChild(transaction, familyId, userId, {
      kind: 'child_device_joined',
      values: {deviceName: deviceName ?? null},
    });
    return createSession(transaction, {userId}, deviceName);
  });
}
