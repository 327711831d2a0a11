import {
  allowanceRunPageSchema,
  allowanceRunSchema,
  allowanceSchema,
  emptyResponseSchema,
  type AllowanceChange,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

export const allowanceApi = {
  saveRule: (rule: AllowanceChange) =>
    buildWrite('PUT', '/allowance', allowanceSchema, rule),
  listRuns: (childUserId: string) =>
    buildQuery('/allowance-runs', allowanceRunPageSchema, {childUserId}),
  payRuns: (runIds: string[]) =>
    buildWrite('POST', '/allowance-run-payments', emptyResponseSchema, {
      runIds,
    }),
  dismissRun: (id: string) =>
    buildKeyedWrite(
      'POST',
      `/allowance-runs/${id}/dismiss`,
      allowanceRunSchema,
    ),
};
