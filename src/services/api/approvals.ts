import {
  approvalPageSchema,
  emptyResponseSchema,
  idResponseSchema,
  type KnownApproval,
  type PayableApproval,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

const APPROVAL_PATHS: Record<KnownApproval['kind'], string> = {
  task: '/tasks',
  money_request: '/money-requests',
  quiz_reward: '/quiz/attempts',
  metal_request: '/metal/requests',
  limit_override: '/limit-overrides',
};

export const approvalApi = {
  listApprovals: () => buildQuery('/approvals', approvalPageSchema),
  approveItem: ({kind, id}: Pick<PayableApproval, 'kind' | 'id'>) =>
    buildWrite(
      'POST',
      `${APPROVAL_PATHS[kind]}/${id}/approve`,
      idResponseSchema,
    ),
  rejectItem: ({kind, id}: KnownApproval, reason: string) =>
    buildKeyedWrite(
      'POST',
      `${APPROVAL_PATHS[kind]}/${id}/reject`,
      emptyResponseSchema,
      {reason},
    ),
};
