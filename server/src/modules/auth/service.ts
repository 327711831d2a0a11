import type {OtpDelivery, OtpVerification, Tokens} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  type LockedTransaction,
  runInLockedFamily,
} from '../../core/family/locking';
import {findUserByPhone, loadFamily} from '../../core/family/members';
import {createNotifications} from '../../core/notifications/service';
import {createSession} from '../../core/sessions/sessions';
import {lockKey} from '../../database/advisoryLocks';
import {checkOtp, type OtpRequester, sendOtp} from './otp';

export async function sendSignInCode(
  context: ServerContext,
  phone: string,
  {ip, locale}: OtpRequester,
): Promise<OtpDelivery> {
  const user = await findUserByPhone(context.database, phone);
  return sendOtp(
    context,
    {ip, locale: user?.isLocaleChosen ? user.locale : locale},
    {subject: phone, phone, template: 'otp'},
  );
}

async function announceSignIn(
  transaction: LockedTransaction,
  user: {id: string; familyId: string},
  sessionId: string,
  deviceName: string | undefined,
): Promise<void> {
  const {parents} = await loadFamily(transaction.database, user.familyId);
  if (parents.some(parent => parent.id === user.id)) {
    await createNotifications({...transaction, actorUserId: user.id}, [
      {
        recipients: parents,
        subjectId: sessionId,
        kind: 'parent_signed_in',
        values: {deviceName: deviceName ?? null},
      },
    ]);
  }
}

export async function signInWithCode(
  context: ServerContext,
  {phone, code, deviceName}: OtpVerification,
): Promise<Tokens> {
  const markCodeAsUsed = await checkOtp(context, phone, code);
  const {user, session} = await context.database
    .transaction()
    .execute(async database => {
      // `setUserPhone` takes the same lock.
      await lockKey(database, phone);
      await markCodeAsUsed(database);
      const phoneUser = await findUserByPhone(database, phone);
      const owner = phoneUser ? {userId: phoneUser.id} : {phone};
      return {
        user: phoneUser,
        session: await createSession(
          {database, now: context.clock.getTime()},
          owner,
          deviceName,
        ),
      };
    });
  if (user) {
    await runInLockedFamily(context, user.familyId, transaction =>
      announceSignIn(transaction, user, session.sessionId, deviceName),
    );
  }
  return session;
}
