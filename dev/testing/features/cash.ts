import type {CashEntry, NewCashEntry} from '@potli/common';
import {ApiClient, requireSuccess} from '../../client/ApiClient';
import {MONDAY} from './dates';

export const CASH_ENTRY: NewCashEntry = {
  direction: 'out',
  amountPaise: 40_00,
  category: 'food',
  occurredOn: MONDAY,
};

export function createCashEntry(
  child: ApiClient,
  overrides: Partial<NewCashEntry> = {},
): Promise<CashEntry> {
  return requireSuccess(
    child.post('/cash-entries', {...CASH_ENTRY, ...overrides}),
  );
}
