import {
  approvalPageSchema,
  emptyResponseSchema,
  idResponseSchema,
  type Approval,
  type PayableApproval,
} from '@potli/common';
import {buildQuery, buildWrite} from './requests';

const APPROVAL_PATHS: Record<Approval['kind'], string> = {
  task: '/tasks',
  money_request: '/money-requests',
  quiz_reward: '/quiz/attempts',
  metal_request: '/metal/requests',
};

export const approvalApi = {
  listApprovals: () => buildQuery('/approvals', approvalPageSchema),
  approveItem: ({kind, id}: PayableApproval) =>
    buildWrite(
      'POST',
      `${APPROVAL_PATHS[kind]}/${id}/approve`,
      idResponseSchema,
    ),
  rejectItem: ({kind, id}: Approval, reason: string) =>
    buildWrite(
      'POST',
      `${APPROVAL_PATHS[kind]}/${id}/reject`,
      emptyResponseSchema,
      {reason},
    ),
};
