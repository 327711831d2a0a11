import type {NewTransfer, Transfer} from '@potli/common';
import {getChild, type LockedScope} from '../../core/family/scope';
import {buildMovement, requireBalance} from '../../core/ledger/movements';
import {createLedgerTransactions} from '../../core/ledger/posting';
import {createNotifications} from '../../core/notifications/service';

type TransferDirection = 'to_child' | 'to_wallet';

export async function createTransfer(
  scope: LockedScope,
  direction: TransferDirection,
  transfer: NewTransfer,
): Promise<Transfer> {
  const {childUserId, amountPaise} = transfer;
  const note = transfer.note || null;
  const child = getChild(scope, childUserId);
  const wallet = scope.wallet;
  const isToChild = direction === 'to_child';
  const [source, destination] = isToChild
    ? [wallet, child.account]
    : [child.account, wallet];

  requireBalance(source, amountPaise);
  const transaction = buildMovement(source, destination, {
    kind: 'transfer',
    child,
    amountPaise,
    note,
  });
  await Promise.all([
    createLedgerTransactions(scope, [transaction]),
    createNotifications(scope, [
      {
        recipients: [child],
        child,
        kind: isToChild ? 'transfer_received' : 'transfer_returned',
        values: {transactionId: transaction.id, amountPaise, note},
      },
    ]),
  ]);

  const childChangePaise = isToChild ? amountPaise : -amountPaise;
  return {
    id: transaction.id,
    childUserId,
    amountPaise,
    walletBalancePaise: wallet.balancePaise - childChangePaise,
    childBalancePaise: child.account.balancePaise + childChangePaise,
    createdAt: scope.now,
  };
}
