import {randomUUID} from 'node:crypto';
import type {
  EmptyResponse,
  FeedbackReply,
  NewCorrection,
  PhoneRecovery,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  type LockedTransaction,
  runInLockedFamily,
} from '../../core/family/locking';
import {
  type Family,
  findMember,
  loadFamily,
  type Member,
} from '../../core/family/members';
import {revokeMemberSessions} from '../../core/family/membership';
import {createReusedKeyError} from '../../core/idempotency/service';
import {requireBalance} from '../../core/ledger/movements';
import {createLedgerTransactions} from '../../core/ledger/posting';
import {createNotifications} from '../../core/notifications/service';
import {requireFound, requireValid} from '../../http/ApiError';
import {replacePhone} from '../auth/phoneChange';
import {insertAuditEntry} from './audit';

/** Locks the family of `userId`, and runs `write` with its current members. */
async function runSupportWrite<Result>(
  context: ServerContext,
  userId: string,
  write: (
    transaction: LockedTransaction,
    family: Family,
    member: Member,
  ) => Promise<Result>,
): Promise<Result> {
  const {familyId} = requireFound(
    await context.database
      .selectFrom('users')
      .select('familyId')
      .where('id', '=', userId)
      .executeTakeFirst(),
    'user',
  );
  return runInLockedFamily(context, familyId, async transaction => {
    const family = await loadFamily(transaction.database, familyId);
    return write(
      transaction,
      family,
      requireFound(findMember(family, userId), 'user'),
    );
  });
}

/** Also signs the parent out everywhere, since the lost phone may be in other hands. */
export function recoverParentPhone(
  context: ServerContext,
  userId: string,
  {phone, ...entry}: PhoneRecovery,
): Promise<EmptyResponse> {
  return runSupportWrite(context, userId, async (transaction, family) => {
    const parent = requireFound(
      family.parents.find(({id}) => id === userId),
      'parent',
    );
    requireValid(
      'phone',
      phone === parent.phone ? {reason: 'phone_unchanged'} : null,
    );
    await revokeMemberSessions(transaction, parent);
    await replacePhone(transaction, family, parent, phone);
    await insertAuditEntry(transaction, {
      ...entry,
      action: 'phone_recovery',
      userId,
    });
    return {};
  });
}

/** Returns the transaction's id. `idempotencyKey` is the id of the audit entry, so a replay finds it. */
export function postCorrection(
  context: ServerContext,
  idempotencyKey: string,
  {userId, direction, amountPaise, reason, agentName}: NewCorrection,
): Promise<{id: string}> {
  const changePaise = direction === 'credit' ? amountPaise : -amountPaise;
  return runSupportWrite(
    context,
    userId,
    async (transaction, {familyId, parents}, member) => {
      const previousEntry = await transaction.database
        .selectFrom('auditEntries')
        .select(['userId', 'amountPaise', 'subjectId'])
        .where('id', '=', idempotencyKey)
        .executeTakeFirst();
      if (
        previousEntry?.subjectId &&
        previousEntry.userId === userId &&
        previousEntry.amountPaise === changePaise
      ) {
        return {id: previousEntry.subjectId};
      }
      if (previousEntry) {
        throw createReusedKeyError();
      }

      requireBalance(member.account, -changePaise);
      const id = randomUUID();
      const child = member.role === 'child' ? member : undefined;
      await createLedgerTransactions(transaction, [
        {
          id,
          familyId,
          childUserId: child?.id,
          kind: 'correction',
          status: 'posted',
          amountPaise,
          note: reason,
          entries: [
            {account: member.account, amountPaise: changePaise},
            {systemAccount: 'corrections', amountPaise: -changePaise},
          ],
        },
      ]);
      await createNotifications(transaction, [
        {
          recipients: child ? [...parents, child] : parents,
          child,
          kind: `correction_${direction}ed`,
          values: {transactionId: id, amountPaise, reason},
        },
      ]);
      await insertAuditEntry(transaction, {
        id: idempotencyKey,
        action: 'correction',
        agentName,
        userId,
        subjectId: id,
        amountPaise: changePaise,
        reason,
      });
      return {id};
    },
  );
}

export async function replyToFeedback(
  context: ServerContext,
  feedbackId: string,
  {message, agentName}: FeedbackReply,
): Promise<EmptyResponse> {
  const {userId, topic} = requireFound(
    await context.database
      .selectFrom('feedback')
      .select(['userId', 'topic'])
      .where('id', '=', feedbackId)
      .executeTakeFirst(),
    'feedback',
  );
  return runSupportWrite(
    context,
    userId,
    async (transaction, _family, member) => {
      await transaction.database
        .updateTable('feedback')
        .set({repliedAt: transaction.now})
        .where('id', '=', feedbackId)
        .execute();
      await createNotifications(transaction, [
        {
          recipients: [member],
          kind: 'feedback_answered',
          values: {topic, note: message},
        },
      ]);
      await insertAuditEntry(transaction, {
        action: 'feedback_reply',
        agentName,
        userId,
        subjectId: feedbackId,
      });
      return {};
    },
  );
}
