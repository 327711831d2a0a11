import type {NotificationContent} from '@potli/common';
import type {LockedTransaction} from '../../core/family/locking';
import {listMembers, type Member} from '../../core/family/members';
import {createNotifications} from '../../core/notifications/service';
import type {Database} from '../../database/createDatabase';
import type {CardPayment} from './queries';

export interface CardMembers {
  parents: Member[];
  /** Undefined once the child has been deleted. */
  child: Member | undefined;
}

export async function loadCardMembers(
  database: Database,
  card: {familyId: string; childUserId: string},
): Promise<CardMembers> {
  const members = await listMembers(database, [card.familyId]);
  return {
    parents: members.filter(member => member.role === 'parent'),
    child: members.find(member => member.id === card.childUserId),
  };
}

/** Sends `content` to the parents, and `childContent`, unless it is null, to the child. */
export function notifyCardMembers(
  transaction: LockedTransaction,
  {parents, child}: CardMembers,
  content: NotificationContent & {subjectId?: string},
  childContent: NotificationContent | null = content,
): Promise<void> {
  return createNotifications(transaction, [
    {recipients: parents, child, ...content},
    ...(child && childContent
      ? [{recipients: [child], child, ...childContent}]
      : []),
  ]);
}

export function buildPaymentValues(
  {transactionId, merchantName}: CardPayment,
  amountPaise: number,
): {transactionId: string; merchantName: string; amountPaise: number} {
  return {transactionId, merchantName: merchantName ?? '', amountPaise};
}
