import {
  moneyRequestSchema,
  topupSchema,
  transferSchema,
  type NewMoneyRequest,
  type NewTopup,
  type NewTransfer,
} from '@potli/common';
import {buildWrite} from './requests';

export const transferApi = {
  createTopup: (topup: NewTopup) =>
    buildWrite('POST', '/topups', topupSchema, topup),
  createTransfer: (transfer: NewTransfer) =>
    buildWrite('POST', '/transfers', transferSchema, transfer),
  createReturnTransfer: (transfer: NewTransfer) =>
    buildWrite('POST', '/return-transfers', transferSchema, transfer),
  createMoneyRequest: (request: NewMoneyRequest) =>
    buildWrite('POST', '/money-requests', moneyRequestSchema, request),
  cancelMoneyRequest: (id: string) =>
    buildWrite('POST', `/money-requests/${id}/cancel`, moneyRequestSchema),
};
