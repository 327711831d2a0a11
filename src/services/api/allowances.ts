import {
  allowanceRunPageSchema,
  allowanceRunSchema,
  allowanceSchema,
  type AllowanceChange,
} from '@potli/common';
import {buildQuery, buildWrite} from './requests';

export const allowanceApi = {
  saveRule: (rule: AllowanceChange) =>
    buildWrite('PUT', '/allowance', allowanceSchema, rule),
  listRuns: (childUserId: string) =>
    buildQuery('/allowance-runs', allowanceRunPageSchema, {childUserId}),
  payRun: (id: string) =>
    buildWrite('POST', `/allowance-runs/${id}/pay`, allowanceRunSchema),
};
