import {
  childRequestPageSchema,
  moneyRequestSchema,
  transferSchema,
  type NewMoneyRequest,
  type NewTransfer,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

export const transferApi = {
  createTransfer: (transfer: NewTransfer) =>
    buildWrite('POST', '/transfers', transferSchema, transfer),
  createReturnTransfer: (transfer: NewTransfer) =>
    buildWrite('POST', '/return-transfers', transferSchema, transfer),
  createMoneyRequest: (request: NewMoneyRequest) =>
    buildKeyedWrite('POST', '/money-requests', moneyRequestSchema, request),
  cancelMoneyRequest: (id: string) =>
    buildKeyedWrite('POST', `/money-requests/${id}/cancel`, moneyRequestSchema),
  listRequests: () => buildQuery('/requests', childRequestPageSchema),
};
