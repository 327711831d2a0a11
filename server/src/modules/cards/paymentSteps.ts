import {randomUUID} from 'node:crypto';
import type {Updateable} from 'kysely';
import type {LockedTransaction} from '../../core/family/locking';
import {
  createLedgerTransactions,
  type LedgerParty,
  type NewTransaction,
} from '../../core/ledger/posting';
import type {Tables} from '../../database/tables';
import type {CardPayment} from './queries';

export const SETTLEMENT: LedgerParty = {systemAccount: 'card_settlement'};
export const RECEIVABLES: LedgerParty = {systemAccount: 'card_receivables'};

export interface PaymentStep extends Partial<
  Pick<NewTransaction, 'kind' | 'status' | 'details'>
> {
  source: LedgerParty;
  destination: LedgerParty;
  amountPaise: number;
}

export function getChildParty(payment: CardPayment): LedgerParty {
  return {account: {id: payment.accountId, type: 'child_account'}};
}

export function getWalletParty(payment: CardPayment): LedgerParty {
  return {account: {id: payment.walletAccountId, type: 'parent_wallet'}};
}

/** Posts each step of a positive amount as a transaction that refers to `payment`. Returns their ids. */
export async function postPaymentSteps(
  transaction: LockedTransaction,
  payment: CardPayment,
  steps: PaymentStep[],
): Promise<string[]> {
  const {
    familyId,
    childUserId,
    merchantName,
    merchantCategoryCode,
    channel,
    category,
  } = payment;
  const ledgerTransactions = steps
    .filter(step => step.amountPaise > 0)
    .map(({source, destination, ...step}): NewTransaction => ({
      id: randomUUID(),
      originalTransactionId: payment.transactionId,
      familyId,
      childUserId,
      merchantName,
      merchantCategoryCode,
      channel,
      category,
      kind: 'card_spend',
      status: 'posted',
      ...step,
      entries: [
        {...source, amountPaise: -step.amountPaise},
        {...destination, amountPaise: step.amountPaise},
      ],
    }));
  await createLedgerTransactions(transaction, ledgerTransactions);
  return ledgerTransactions.map(({id}) => id);
}

export async function updatePayment(
  {database}: LockedTransaction,
  payment: CardPayment,
  changes: Updateable<Tables['cardPayments']>,
): Promise<void> {
  await database
    .updateTable('cardPayments')
    .set(changes)
    .where('authorizationId', '=', payment.authorizationId)
    .execute();
}
