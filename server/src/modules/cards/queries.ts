import type {Category, Channel, DeclineCode, LedgerStatus} from '@potli/common';
import type {NotNull} from 'kysely';
import type {Member} from '../../core/family/members';
import type {Database} from '../../database/createDatabase';

export interface CardPayment {
  authorizationId: string;
  transactionId: string;
  familyId: string;
  cardId: string;
  childUserId: string;
  accountId: string;
  /** The current balance of the card's account. */
  balancePaise: number;
  status: LedgerStatus;
  declineCode: DeclineCode | null;
  merchantName: string;
  channel: Channel;
  category: Category;
  authorizedPaise: number;
  capturedPaise: number;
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
    .innerJoin('accounts', 'accounts.id', 'cards.accountId')
    .selectAll('cardPayments')
    .select([
      'cards.childUserId',
      'accountId',
      'balancePaise',
      'ledgerTransactions.status',
      'declineCode',
      'merchantName',
      'channel',
      'category',
      'amountPaise as authorizedPaise',
    ])
    .where('authorizationId', '=', authorizationId)
    .$narrowType<{merchantName: NotNull; channel: NotNull; category: NotNull}>()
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
