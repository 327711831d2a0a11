import {
  applyDeposit,
  groupBy,
  isJarFull,
  splitPayday,
  sumBy,
  type PaydayJar,
} from '@potli/common';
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
import {recordReachedGoals} from '../savings/goals';
import {buildJarMove} from '../savings/moves';
import {listJarRows} from '../savings/queries';

export type RunRow = Omit<Selectable<Tables['allowanceRuns']>, 'sequence'>;

export interface FamilyRun extends FamilyChild {
  run: RunRow;
}

interface RunPayment extends FamilyRun {
  transactions: NewTransaction[];
  notification: NewNotification;
  fillsJar: boolean;
}

function buildPayment(familyRun: FamilyRun, jars: PaydayJar[]): RunPayment {
  const {run, wallet, parents, child} = familyRun;
  const {amountPaise, savingsPaise} = run;
  const deposits = splitPayday(jars, amountPaise, savingsPaise);
  const autoDepositPaise = sumBy(deposits, deposit => deposit.autoDepositPaise);
  const payment = buildMovement(wallet, child.account, {
    kind: 'allowance',
    child,
    amountPaise,
  });
  const jarMoves = [
    ...deposits
      .filter(deposit => deposit.sharePaise > 0)
      .map(deposit =>
        buildJarMove(child, deposit.jar, deposit.sharePaise, {
          type: 'allowance_share',
        }),
      ),
    ...deposits
      .filter(deposit => deposit.autoDepositPaise > 0)
      .map(deposit =>
        buildJarMove(child, deposit.jar, deposit.autoDepositPaise, {
          type: 'auto_deposit',
        }),
      ),
  ];
  return {
    ...familyRun,
    run: {...run, autoDepositPaise},
    transactions: [payment, ...jarMoves],
    notification: {
      recipients: [...parents, child],
      child,
      kind: 'allowance_paid',
      values: {
        transactionId: payment.id,
        amountPaise,
        savingsPaise,
        autoDepositPaise,
      },
    },
    fillsJar: deposits.some(
      deposit => !isJarFull(deposit.jar) && isJarFull(applyDeposit(deposit)),
    ),
  };
}

/** Pays runs that the wallets cover, with their jar deposits. Returns the runs with their `autoDepositPaise`. */
export async function payRuns(
  transaction: LockedTransaction,
  familyRuns: FamilyRun[],
): Promise<RunRow[]> {
  const jarsByChildId = groupBy(
    await listJarRows(
      transaction.database,
      familyRuns.map(({child}) => child.id),
    ),
    jar => jar.childUserId,
  );
  const payments = familyRuns.map(familyRun =>
    buildPayment(familyRun, jarsByChildId.get(familyRun.child.id) ?? []),
  );
  await createLedgerTransactions(
    transaction,
    payments.flatMap(payment => payment.transactions),
  );
  await createNotifications(
    transaction,
    payments.map(payment => payment.notification),
  );
  await recordReachedGoals(
    transaction,
    payments.filter(payment => payment.fillsJar),
  );
  return payments.map(payment => payment.run);
}
