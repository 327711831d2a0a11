import type {Profile} from '@potli/common';
import pg from 'pg';
import {lockKey} from '../../database/advisoryLocks';
import type {Database} from '../../database/createDatabase';
import {ApiError} from '../../http/ApiError';
import type {QueryContext} from '../context';
import type {Caller} from '../sessions/sessions';
import type {LockedTransaction} from './locking';
import type {Member} from './members';

const UNIQUE_VIOLATION_CODE = '23505';

function createAlreadyInFamilyError(): ApiError {
  return new ApiError(
    'already_in_family',
    'phone already belongs to a family member',
  );
}

/** Returns the number of a caller who has no family yet, or throws a 409. */
export function requireUnattachedPhone({phone}: Caller): string {
  if (phone === null) {
    throw createAlreadyInFamilyError();
  }
  return phone;
}

/** Gives `phone` to a user, or throws a 409 if another user has it. */
export async function setUserPhone(
  database: Database,
  userId: string,
  phone: string,
): Promise<void> {
  // `signInWithCode` takes the same lock, so no session is left without its user.
  await lockKey(database, phone);
  try {
    await database
      .updateTable('users')
      .set({phone})
      .where('id', '=', userId)
      .execute();
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === UNIQUE_VIOLATION_CODE
    ) {
      throw createAlreadyInFamilyError();
    }
    throw error;
  }
}

/** Gives `phone` to a user who is joining, together with the sessions that it opened. */
export async function attachPhone(
  database: Database,
  userId: string,
  phone: string,
): Promise<void> {
  await setUserPhone(database, userId, phone);
  await database
    .updateTable('sessions')
    .set({userId, phone: null})
    .where('phone', '=', phone)
    .execute();
}

export async function insertParent(
  {database, now}: QueryContext,
  {id, familyId, phone}: {id: string; familyId: string; phone: string},
  {name, displayName, dob}: Profile,
): Promise<void> {
  await database
    .insertInto('users')
    .values({
      id,
      familyId,
      role: 'parent',
      name,
      displayName: displayName || null,
      dob,
      createdAt: now,
    })
    .execute();
  await attachPhone(database, id, phone);
}

/** Deletes the member's sessions. Their event streams end after the commit. */
export async function revokeMemberSessions(
  {database, topics}: LockedTransaction,
  member: Member,
): Promise<void> {
  const sessions = await database
    .deleteFrom('sessions')
    .where('userId', '=', member.id)
    .returning('id')
    .execute();
  sessions.forEach(session => topics.add(session.id));
}
