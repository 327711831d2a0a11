import {
  cashEntrySchema,
  idResponseSchema,
  type NewCashEntry,
} from '@potli/common';
import {buildKeyedWrite, buildWrite} from './requests';

export const cashApi = {
  createEntry: (entry: NewCashEntry) =>
    buildWrite('POST', '/cash-entries', cashEntrySchema, entry),
  replaceEntry: (id: string, entry: NewCashEntry) =>
    buildWrite('PUT', `/cash-entries/${id}`, cashEntrySchema, entry),
  deleteEntry: (id: string) =>
    buildKeyedWrite('DELETE', `/cash-entries/${id}`, idResponseSchema),
};
