import {
  autoTopupStateSchema,
  emptyResponseSchema,
  paymentMethodPageSchema,
  topupSchema,
  withdrawalPageSchema,
  withdrawalPreviewSchema,
  withdrawalReceiptSchema,
  type AutoTopupChange,
  type NewTopup,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

export const walletApi = {
  createTopup: (topup: NewTopup) =>
    buildWrite('POST', '/topups', topupSchema, topup),
  listPaymentMethods: () =>
    buildQuery('/payment-methods', paymentMethodPageSchema),
  deletePaymentMethod: (id: string) =>
    buildKeyedWrite('DELETE', `/payment-methods/${id}`, emptyResponseSchema),
  getAutoTopup: () => buildQuery('/auto-topup', autoTopupStateSchema),
  saveAutoTopup: (change: AutoTopupChange) =>
    buildWrite('PUT', '/auto-topup', autoTopupStateSchema, change),
  deleteAutoTopup: () =>
    buildWrite('DELETE', '/auto-topup', emptyResponseSchema),
  cancelAutoCharge: () =>
    buildKeyedWrite('POST', '/auto-topup/cancel', emptyResponseSchema),
  previewWithdrawal: (amountPaise: number) =>
    buildQuery('/wallet-withdrawals/preview', withdrawalPreviewSchema, {
      amountPaise: String(amountPaise),
    }),
  createWithdrawal: (amountPaise: number) =>
    buildWrite('POST', '/wallet-withdrawals', withdrawalReceiptSchema, {
      amountPaise,
    }),
  listWithdrawals: () =>
    buildQuery('/wallet-withdrawals', withdrawalPageSchema),
};
