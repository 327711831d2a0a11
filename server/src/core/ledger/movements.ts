import {randomUUID} from 'node:crypto';
import type {Account, LedgerKind} from '@potli/common';
import type {LedgerDetails} from '../../database/tables';
import {RefusalError} from '../../http/ApiError';
import type {Member} from '../family/members';
import type {LockedScope} from '../family/scope';
import {
  createLedgerTransactions,
  type CustomerAccount,
  type NewTransaction,
} from './posting';

interface Movement {
  kind: LedgerKind;
  child: Member;
  amountPaise: number;
  note?: string | null;
  details?: LedgerDetails;
}

/** The refusal discloses the shortfall, so the caller must be allowed to see `account`. */
export function requireBalance(account: Account, amountPaise: number): void {
  const shortfallPaise = amountPaise - account.balancePaise;
  if (shortfallPaise > 0) {
    const reason =
      account.type === 'parent_wallet'
        ? 'wallet_short'
        : 'insufficient_balance';
    throw new RefusalError(
      'insufficient_balance',
      {reason, shortfallPaise},
      {shortfallPaise},
    );
  }
}

/** Builds a posted transaction between two accounts of one family. */
export function buildMovement(
  source: CustomerAccount,
  destination: CustomerAccount,
  {kind, child, amountPaise, note, details}: Movement,
): NewTransaction {
  return {
    id: randomUUID(),
    familyId: child.familyId,
    childUserId: child.id,
    kind,
    status: 'posted',
    amountPaise,
    note,
    details,
    entries: [
      {account: source, amountPaise: -amountPaise},
      {account: destination, amountPaise},
    ],
  };
}

/** Pays a child from the wallet, or refuses. Returns the transaction's id. */
export async function payChild(
  scope: LockedScope,
  movement: Movement,
): Promise<string> {
  requireBalance(scope.wallet, movement.amountPaise);
  const transaction = buildMovement(
    scope.wallet,
    movement.child.account,
    movement,
  );
  await createLedgerTransactions(scope, [transaction]);
  return transaction.id;
}
