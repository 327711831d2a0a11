import type {Category} from '@potli/common';
import {listChildIds, type LockedScope} from '../../core/family/scope';
import {isAnyOf} from '../../database/expressions';
import {requireFound} from '../../http/ApiError';

/** Sets the category of a card payment and of its refunds. */
export async function setPaymentCategory(
  scope: LockedScope,
  transactionId: string,
  category: Category,
): Promise<{id: string}> {
  const categoryUpdate = scope.database
    .updateTable('ledgerTransactions')
    .set({category});
  const payment = await categoryUpdate
    .where('id', '=', transactionId)
    .where('kind', '=', 'card_spend')
    .where(isAnyOf('childUserId', listChildIds(scope)))
    .returning('id')
    .executeTakeFirst();
  const {id} = requireFound(payment, 'card payment');
  await categoryUpdate.where('originalTransactionId', '=', id).execute();
  return {id};
}
