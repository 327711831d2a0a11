import {
  childRequestPageSchema,
  moneyRequestSchema,
  topupSchema,
  transferSchema,
  type NewMoneyRequest,
  type NewTopup,
  type NewTransfer,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

export const transferApi = {
  createTopup: (topup: NewTopup) =>
    buildWrite('POST', '/topups', topupSchema, topup),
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
