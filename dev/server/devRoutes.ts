import {
  createAmountSchema,
  idSchema,
  instantSchema,
  MAX_PAGE_SIZE,
  newMetalPriceSchema,
  phoneSchema,
} from '@potli/common';
import * as z from 'zod';
import {RefusalError} from '../../server/src/http/ApiError';
import {createSinglePage} from '../../server/src/http/pagination';
import {runDueJobs} from '../../server/src/jobSchedule';
import {TEST_CARDS, TEST_LOGINS} from '../testCredentials';
import {saveDevState} from './devState';
import {setBalance} from './simulations';
import type {DevServer} from './types';

const config = {access: 'public'} as const;

export function registerDevRoutes({
  app,
  context,
  clock,
  smsGateway,
  operator,
}: DevServer): void {
  const {database} = context;
  const saveState = (): Promise<void> =>
    saveDevState(database, {
      clockOffsetMs: clock.offsetMs,
      prices: operator.prices,
    });

  app.get('/dev/sms-messages', {
    config,
    schema: {querystring: z.object({phone: phoneSchema.optional()})},
    handler: async ({query}) => {
      const messages = smsGateway.messages.filter(
        ({phone}) => !query.phone || phone === query.phone,
      );
      return createSinglePage(messages.slice(0, MAX_PAGE_SIZE));
    },
  });

  app.get('/dev/test-credentials', {
    config,
    handler: async () => ({
      logins: TEST_LOGINS,
      cards: TEST_CARDS,
      operationsToken: context.config.operationsToken,
      cardEventsToken: context.config.cardEventsToken,
    }),
  });

  app.get('/dev/clock', {
    config,
    handler: async () => ({now: clock.getTime()}),
  });

  app.put('/dev/clock', {
    config,
    schema: {body: z.object({now: instantSchema})},
    handler: async ({body}) => {
      if (body.now < clock.getTime()) {
        throw new RefusalError(
          'invalid_value',
          {reason: 'date_passed'},
          {
            field: 'now',
          },
        );
      }
      clock.setTime(body.now);
      await saveState();
      await operator.publishPrices();
      await operator.publishQuiz();
      await runDueJobs(context);
      // Open apps refetch, and so learn the new time.
      const users = await database.selectFrom('users').select('id').execute();
      context.eventBus.publish(users.map(user => user.id));
      return {now: clock.getTime()};
    },
  });

  app.put('/dev/balance', {
    config,
    schema: {
      body: z.object({userId: idSchema, balancePaise: createAmountSchema(0)}),
    },
    handler: async ({body}) => {
      await setBalance(context, body.userId, body.balancePaise);
      return body;
    },
  });

  app.get('/dev/users', {
    config,
    handler: async () =>
      createSinglePage(
        await database
          .selectFrom('users')
          .select(['id', 'name', 'role'])
          .orderBy('sequence', 'desc')
          .limit(MAX_PAGE_SIZE)
          .execute(),
      ),
  });

  app.put('/dev/metal-price', {
    config,
    schema: {body: newMetalPriceSchema},
    handler: async ({body}) => {
      const {metal, ...prices} = body;
      operator.prices[metal] = prices;
      await saveState();
      await operator.publishPrice(body);
      return body;
    },
  });

  app.post('/dev/quotes/expire', {
    config,
    handler: async () => {
      const now = clock.getTime();
      await database
        .updateTable('metalPrices')
        .set({validUntil: now})
        .where('validUntil', '>', now)
        .execute();
      await operator.publishPrices();
      return {};
    },
  });
}
