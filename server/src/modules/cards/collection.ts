import {createAllocator, sumBy} from '@potli/common';
import type {LockedTransaction} from '../../core/family/locking';
import type {CustomerAccount} from '../../core/ledger/posting';
import {recordOutcome} from '../../core/notifications/outcomes';
import type {Database} from '../../database/createDatabase';
import {
  buildPaymentValues,
  loadCardMembers,
  notifyCardMembers,
} from './notifications';
import {
  getChildParty,
  getWalletParty,
  postPaymentSteps,
  RECEIVABLES,
  updatePayment,
  type PaymentStep,
} from './paymentSteps';
import type {CardPayment} from './queries';

/** Returns the balances of the accounts that pay for `payment`, with the newest jar first. */
async function loadFunds(
  database: Database,
  payment: CardPayment,
): Promise<{
  accountPaise: number;
  walletPaise: number;
  jars: (CustomerAccount & {balancePaise: number})[];
}> {
  const getBalance = async (id: string): Promise<number> =>
    (
      await database
        .selectFrom('accounts')
        .select('balancePaise')
        .where('id', '=', id)
        .executeTakeFirstOrThrow()
    ).balancePaise;
  return {
    accountPaise: await getBalance(payment.accountId),
    walletPaise: await getBalance(payment.walletAccountId),
    jars: await database
      .selectFrom('savingsJars')
      .innerJoin('accounts', 'accounts.id', 'savingsJars.id')
      .select(['accounts.id', 'type', 'balancePaise'])
      .where('childUserId', '=', payment.childUserId)
      .where('closedAt', 'is', null)
      .orderBy('sequence', 'desc')
      .execute(),
  };
}

/** Takes `payment.outstandingPaise` from the child's balance, then their jars, then the wallet, as far as those go. */
export async function collectPayment(
  transaction: LockedTransaction,
  payment: CardPayment,
  type: 'capture_higher' | 'capture_late' | 'collection',
): Promise<void> {
  const funds = await loadFunds(transaction.database, payment);
  const childParty = getChildParty(payment);
  const takePart = createAllocator(payment.outstandingPaise);
  const accountPaise = takePart(funds.accountPaise);
  const jarSteps = funds.jars.map((jar): PaymentStep => ({
    kind: 'jar_move',
    source: {account: jar},
    destination: childParty,
    amountPaise: takePart(jar.balancePaise),
    details: {type: 'jar_collection'},
  }));
  const jarPaise = sumBy(jarSteps, step => step.amountPaise);
  const childPaise = accountPaise + jarPaise;
  const walletPaise = takePart(funds.walletPaise);
  const outstandingPaise = payment.outstandingPaise - childPaise - walletPaise;

  await postPaymentSteps(transaction, payment, [
    ...jarSteps,
    {
      source: childParty,
      destination: RECEIVABLES,
      amountPaise: childPaise,
      details: {type},
    },
    {
      source: getWalletParty(payment),
      destination: RECEIVABLES,
      amountPaise: walletPaise,
      details: {type: 'wallet_collection'},
    },
  ]);
  await updatePayment(transaction, payment, {
    outstandingPaise,
    walletPaise: payment.walletPaise + walletPaise,
  });
  if (outstandingPaise === 0) {
    await recordOutcome(transaction, payment.transactionId, 'covered');
  }

  // A capture that the balance covers is reported by `card_adjusted` alone.
  if (type === 'collection' || accountPaise < payment.outstandingPaise) {
    const kind = 'card_collected';
    const values = {
      ...buildPaymentValues(payment, childPaise),
      accountPaise,
      jarPaise,
    };
    await notifyCardMembers(
      transaction,
      await loadCardMembers(transaction.database, payment),
      {
        kind,
        subjectId: outstandingPaise > 0 ? payment.transactionId : undefined,
        values: {
          ...values,
          amountPaise: childPaise + walletPaise,
          walletPaise,
          outstandingPaise,
        },
      },
      childPaise > 0 ? {kind, values} : null,
    );
  }
}
