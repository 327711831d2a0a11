import {
  activityPageSchema,
  idResponseSchema,
  keyResolutionSchema,
  ledgerEntrySchema,
  ledgerPageSchema,
  type ActivityQuery,
  type Category,
  type LedgerQuery,
} from '@potli/common';
import * as z from 'zod';
import {buildQuery, buildWrite} from './requests';

export type ActivityFilter = Omit<ActivityQuery, 'cursor' | 'limit'>;

const csvSchema = z.string();

export const ledgerApi = {
  listEntries: (filter: Omit<LedgerQuery, 'cursor' | 'limit'>) =>
    buildQuery('/ledger-entries', ledgerPageSchema, filter),
  listActivity: (filter: ActivityFilter) =>
    buildQuery('/activity', activityPageSchema, filter),
  getStatement: (userId: string, month: string) =>
    buildQuery('/statements', csvSchema, {userId, month}),
  getEntry: (id: string, userId?: string) =>
    buildQuery(`/ledger-entries/${id}`, ledgerEntrySchema, {userId}),
  setCategory: (id: string, category: Category) =>
    buildWrite('PUT', `/ledger-entries/${id}/category`, idResponseSchema, {
      category,
    }),
  resolveKey: (key: string) =>
    buildWrite('POST', `/idempotency-keys/${key}/resolve`, keyResolutionSchema),
};
