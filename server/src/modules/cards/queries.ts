import type {Category, Channel, DeclineCode, LedgerStatus} from '@potli/common';
import {sql, type NotNull, type RawBuilder} from 'kysely';
import type {Member} from '../../core/family/members';
import type {Database} from '../../database/createDatabase';
import {selectScalars, sumColumn} from '../../database/expressions';

export interface CardPayment {
  authorizationId: string;
  transactionId: string;
  familyId: string;
  cardId: string;
  childUserId: string;
  accountId: string;
  walletAccountId: string;
  /** `posted` once anything has been captured, and until then the hold's status. */
  status: LedgerStatus;
  declineCode: DeclineCode | null;
  merchantName: string | null;
  merchantCategoryCode: string | null;
  channel: Channel;
  category: Category;
  authorizedPaise: number;
  capturedPaise: number;
  walletPaise: number;
  outstandingPaise: number;
  lossPaise: number;
  refundedPaise: number;
}

export function findPayment(
  database: Database,
  authorizationId: string,
): Promise<CardPayment | undefined> {
  return database
    .selectFrom('cardPayments')
    .innerJoin('ledgerTransactions', 'ledgerTransactions.id', 'transactionId')
    .innerJoin('cards', 'cards.id', 'cardId')
    .innerJoin('accounts', 'accounts.familyId', 'cards.familyId')
    .selectAll('cardPayments')
    .select([
      'cards.childUserId',
      'accountId',
      'accounts.id as walletAccountId',
      sql<LedgerStatus>`case when captured_paise > 0 then 'posted' else ledger_transactions.status end`.as(
        'status',
      ),
      'declineCode',
      'merchantName',
      'merchantCategoryCode',
      'channel',
      'category',
      'amountPaise as authorizedPaise',
    ])
    .where('authorizationId', '=', authorizationId)
    .where('accounts.type', '=', sql.lit('parent_wallet'))
    .$narrowType<{channel: NotNull; category: NotNull}>()
    .executeTakeFirst();
}

export async function hasPendingPayment(
  database: Database,
  child: Member,
): Promise<boolean> {
  const payment = await database
    .selectFrom('cardPayments')
    .innerJoin('cards', 'cards.id', 'cardId')
    .select('authorizationId')
    .where('cardPayments.familyId', '=', child.familyId)
    .where('releaseAt', 'is not', null)
    .where('childUserId', '=', child.id)
    .limit(1)
    .executeTakeFirst();
  return payment !== undefined;
}

export function selectOutstandingPaise(familyId: string): RawBuilder<number> {
  return sql`(select ${sumColumn('outstandingPaise')} from card_payments where family_id = ${familyId} and outstanding_paise > 0)`;
}

export async function sumOutstandingPayments(
  database: Database,
  familyId: string,
): Promise<number> {
  const {totalPaise} = await selectScalars(database, {
    totalPaise: selectOutstandingPaise(familyId),
  });
  return totalPaise;
}
