import {
  achievedGoalPageSchema,
  childQuerySchema,
  emptyResponseSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  idResponseSchema,
  jarChangeSchema,
  jarClosureSchema,
  jarDepositSchema,
  jarMatchSchema,
  jarMoveSchema,
  jarTransferSchema,
  newJarSchema,
  optionalIdempotencyHeadersSchema,
  pageQuerySchema,
  rewardPromptSchema,
  savingsJarSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  getChild,
  readFamilyScope,
  runFamilyWrite,
} from '../../core/family/scope';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {closeJar, purchaseGoal} from './closing';
import {createJar, setJarMatch, updateJar} from './jars';
import {depositIntoJar, transferBetweenJars, withdrawFromJar} from './moves';
import {listAchievedGoals} from './queries';
import {answerRewardPrompt} from './rewardPrompt';

const response = {200: savingsJarSchema};
const moveSchema = {
  headers: idempotencyHeadersSchema,
  params: idParamsSchema,
  body: jarMoveSchema,
  response,
};

export function registerSavingsRoutes(app: App, context: ServerContext): void {
  app.post('/savings-jars', {
    config: {access: 'member'},
    schema: {
      summary: 'Create a jar',
      headers: optionalIdempotencyHeadersSchema,
      body: newJarSchema,
      response,
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope => createJar(scope, body)),
  });

  app.put('/savings-jars/:id', {
    config: {access: 'member'},
    schema: {
      summary: "Change a jar's goal",
      params: idParamsSchema,
      body: jarChangeSchema,
      response,
    },
    handler: ({caller, params, body}) =>
      runFamilyWrite(context, caller, scope =>
        updateJar(scope, params.id, body),
      ),
  });

  app.post('/savings-jars/:id/deposits', {
    config: {access: 'member'},
    schema: {
      summary: "Move money from the child's account into a jar",
      ...moveSchema,
      body: jarDepositSchema,
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        depositIntoJar(scope, params.id, body),
      ),
  });

  app.post('/savings-jars/:id/withdrawals', {
    config: {access: 'member'},
    schema: {
      summary: "Move money from a jar to the child's account",
      ...moveSchema,
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        withdrawFromJar(scope, params.id, body.amountPaise),
      ),
  });

  app.post('/savings-jars/:id/close', {
    config: {access: 'member'},
    schema: {
      summary: 'Close a jar and return its money',
      headers: idempotencyHeadersSchema,
      params: idParamsSchema,
      body: jarClosureSchema.nullish(),
      response: {200: idResponseSchema},
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        closeJar(scope, params.id, body?.nextPrimaryJarId),
      ),
  });

  app.post('/savings-jars/:id/transfers', {
    config: {access: 'member'},
    schema: {
      summary: "Move money to another of the child's jars",
      ...moveSchema,
      body: jarTransferSchema,
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        transferBetweenJars(scope, params.id, body),
      ),
  });

  app.post('/savings-jars/:id/purchase', {
    config: {access: 'child'},
    schema: {
      summary: 'Close a full jar to buy its goal within the limits',
      ...moveSchema,
      response: {200: idResponseSchema},
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        purchaseGoal(scope, params.id, body.amountPaise),
      ),
  });

  app.put('/savings-jars/:id/match', {
    config: {access: 'parent'},
    schema: {
      summary: 'Offer to pay part of a goal',
      params: idParamsSchema,
      body: jarMatchSchema,
      response,
    },
    handler: ({caller, params, body}) =>
      runFamilyWrite(context, caller, scope =>
        setJarMatch(scope, params.id, body.matchPaise),
      ),
  });

  app.get('/achieved-goals', {
    config: {access: 'member'},
    schema: {
      summary: 'List the goals that a child has bought',
      querystring: pageQuerySchema.extend(childQuerySchema.shape),
      response: {200: achievedGoalPageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return listAchievedGoals(
        scope.database,
        getChild(scope, query.childUserId),
        query,
      );
    },
  });

  app.post('/reward-prompt/dismiss', {
    config: {access: 'child'},
    schema: {
      summary: 'Decline to save part of the latest rewards',
      body: rewardPromptSchema.pick({rewardId: true}),
      response: {200: emptyResponseSchema},
    },
    handler: ({caller, body}) =>
      runFamilyWrite(context, caller, scope =>
        answerRewardPrompt(scope, scope.member, body.rewardId),
      ),
  });
}
