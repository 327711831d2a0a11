import {
  bankPayoutPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  idResponseSchema,
  newWithdrawalSchema,
  pageQuerySchema,
  payoutSettlementSchema,
  withdrawalPageSchema,
  withdrawalPreviewSchema,
  withdrawalQuerySchema,
  withdrawalReceiptSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {readFamilyScope} from '../../core/family/scope';
import {
  getIdempotentRequest,
  sendStoredResponse,
} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {listBankPayouts, listWithdrawals, planWithdrawal} from './queries';
import {createWithdrawal} from './service';
import {settleBankPayout} from './settlement';

export function registerWithdrawalRoutes(
  app: App,
  context: ServerContext,
): void {
  app.post('/wallet-withdrawals', {
    config: {access: 'parent'},
    schema: {
      summary: 'Take money out of the wallet',
      headers: idempotencyHeadersSchema,
      body: newWithdrawalSchema,
      response: {200: withdrawalReceiptSchema, 202: withdrawalReceiptSchema},
    },
    handler: async ({body}, reply) =>
      sendStoredResponse(
        reply,
        await createWithdrawal(
          context,
          getIdempotentRequest(reply),
          body.amountPaise,
        ),
      ),
  });

  app.get('/wallet-withdrawals/preview', {
    config: {access: 'parent'},
    schema: {
      summary: 'Get where each part of a withdrawal would go',
      querystring: withdrawalQuerySchema,
      response: {200: withdrawalPreviewSchema},
    },
    handler: async ({caller, query}) => ({
      parts: await planWithdrawal(
        await readFamilyScope(context, caller),
        query.amountPaise,
      ),
    }),
  });

  app.get('/wallet-withdrawals', {
    config: {access: 'parent'},
    schema: {
      summary: "List the family's withdrawals",
      querystring: pageQuerySchema,
      response: {200: withdrawalPageSchema},
    },
    handler: async ({caller, query}) =>
      listWithdrawals(await readFamilyScope(context, caller), query),
  });

  app.get('/operations/bank-payouts', {
    config: {access: 'operations'},
    schema: {
      summary: 'List the withdrawal parts that need a bank transfer',
      querystring: pageQuerySchema,
      response: {200: bankPayoutPageSchema},
    },
    handler: ({query}) => listBankPayouts(context.database, query),
  });

  app.post('/operations/bank-payouts/:id/settle', {
    config: {access: 'operations'},
    schema: {
      summary: 'Mark a bank transfer as done or failed',
      params: idParamsSchema,
      body: payoutSettlementSchema,
      response: {200: idResponseSchema},
    },
    handler: async ({params, body}) => {
      await settleBankPayout(
        context,
        params.id,
        body.status === 'done' ? 'succeeded' : 'failed',
      );
      return params;
    },
  });
}
