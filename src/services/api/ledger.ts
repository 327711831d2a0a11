import {
  idResponseSchema,
  keyResolutionSchema,
  ledgerEntrySchema,
  ledgerPageSchema,
  type Category,
  type LedgerQuery,
} from '@potli/common';
import {buildQuery, buildWrite} from './requests';

export type LedgerFilter = Omit<LedgerQuery, 'cursor' | 'limit'>;

export const ledgerApi = {
  listEntries: (filter: LedgerFilter) =>
    buildQuery('/ledger-entries', ledgerPageSchema, filter),
  getEntry: (id: string, userId?: string) =>
    buildQuery(`/ledger-entries/${id}`, ledgerEntrySchema, {userId}),
  setCategory: (id: string, category: Category) =>
    buildWrite('PUT', `/ledger-entries/${id}/category`, idResponseSchema, {
      category,
    }),
  resolveKey: (key: string) =>
    buildWrite('POST', `/idempotency-keys/${key}/resolve`, keyResolutionSchema),
};
