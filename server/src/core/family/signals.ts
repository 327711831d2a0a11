import type {LockedTransaction} from './locking';
import type {Member} from './members';

// A write that changes a row signals the parents. These functions change who else gets an event.

export function signalChild(
  {topics}: LockedTransaction,
  childUserId: string | null | undefined,
): void {
  if (childUserId) {
    topics.add(childUserId);
  }
}

/** Signals the children among `members`. */
export function signalChildren(
  transaction: LockedTransaction,
  members: Member[],
): void {
  for (const {id} of members.filter(member => member.role === 'child')) {
    signalChild(transaction, id);
  }
}

/** For a write that no other member can see. */
export function signalOnlyCaller({
  topics,
  member,
}: LockedTransaction & {member: Member}): void {
  topics.delete(member.familyId);
  topics.add(member.id);
}
