import type {Selectable} from 'kysely';
import type {LockedTransaction} from '../../core/family/locking';
import type {FamilyChild} from '../../core/family/members';
import {buildMovement} from '../../core/ledger/movements';
import {
  createLedgerTransactions,
  type NewTransaction,
} from '../../core/ledger/posting';
import {
  createNotifications,
  type NewNotification,
} from '../../core/notifications/service';
import type {Tables} from '../../database/tables';
import {requireFound} from '../../http/ApiError';
import {recordReachedGoals} from '../savings/goals';
import {getPrimaryJarAccounts} from '../savings/queries';

export type RunRow = Omit<Selectable<Tables['allowanceRuns']>, 'sequence'>;

export interface FamilyRun extends FamilyChild {
  run: RunRow;
}

/** Pays runs that the wallets cover, and moves each savings share to the child's primary jar. */
export async function payRuns(
  transaction: LockedTransaction,
  familyRuns: FamilyRun[],
): Promise<void> {
  const savingRuns = familyRuns.filter(({run}) => run.savingsPaise > 0);
  const jarAccounts = await getPrimaryJarAccounts(
    transaction.database,
    savingRuns.map(({child}) => child.id),
  );

  const ledgerTransactions: NewTransaction[] = [];
  const notifications: NewNotification[] = [];
  for (const {run, wallet, parents, child} of familyRuns) {
    const {amountPaise, savingsPaise} = run;
    const payment = buildMovement(wallet, child.account, {
      kind: 'allowance',
      child,
      amountPaise,
    });
    ledgerTransactions.push(payment);
    if (savingsPaise > 0) {
      const jarAccount = requireFound(jarAccounts.get(child.id), 'primary jar');
      ledgerTransactions.push(
        buildMovement(child.account, jarAccount, {
          kind: 'jar_move',
          child,
          amountPaise: savingsPaise,
          details: {type: 'allowance_share'},
        }),
      );
    }
    notifications.push({
      recipients: [...parents, child],
      child,
      kind: 'allowance_paid',
      values: {transactionId: payment.id, amountPaise, savingsPaise},
    });
  }

  await createLedgerTransactions(transaction, ledgerTransactions);
  await createNotifications(transaction, notifications);
  await recordReachedGoals(transaction, savingRuns);
}
