import {
  childQuerySchema,
  currentQuizSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  idResponseSchema,
  newQuizAttemptSchema,
  newQuizSchema,
  optionalIdempotencyHeadersSchema,
  pageQuerySchema,
  quizAttemptPageSchema,
  quizAttemptSchema,
  quizReviewSchema,
  quizRewardSchema,
  requestRejectionSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  getChild,
  readFamilyScope,
  runFamilyWrite,
} from '../../core/family/scope';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {publishQuiz} from './publishing';
import {getQuizReview, listAttempts} from './queries';
import {
  resolveQuizReward,
  setQuizReward,
  startQuiz,
  submitAttempt,
} from './service';

export function registerQuizRoutes(app: App, context: ServerContext): void {
  app.get('/quiz/current', {
    config: {access: 'child'},
    schema: {
      summary: "Open this week's quiz, which fixes its reward",
      response: {200: currentQuizSchema},
    },
    handler: async ({caller}) =>
      startQuiz(await readFamilyScope(context, caller)),
  });

  app.post('/quiz/attempts', {
    config: {access: 'child'},
    schema: {
      summary: "Submit the answers to this week's quiz",
      headers: optionalIdempotencyHeadersSchema,
      body: newQuizAttemptSchema,
      response: {200: quizReviewSchema},
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope => submitAttempt(scope, body)),
  });

  app.get('/quiz/attempts', {
    config: {access: 'member'},
    schema: {
      summary: "List a child's results",
      querystring: pageQuerySchema.extend(childQuerySchema.shape),
      response: {200: quizAttemptPageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return listAttempts(
        scope.database,
        getChild(scope, query.childUserId),
        query,
      );
    },
  });

  app.get('/quiz/attempts/:id', {
    config: {access: 'member'},
    schema: {
      summary: 'Get a result with its solutions',
      params: idParamsSchema,
      response: {200: quizReviewSchema},
    },
    handler: async ({caller, params}) =>
      getQuizReview(await readFamilyScope(context, caller), params.id),
  });

  app.post('/quiz/attempts/:id/approve', {
    config: {access: 'parent'},
    schema: {
      summary: 'Pay a pending quiz reward',
      headers: idempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: quizAttemptSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        resolveQuizReward(scope, params.id, 'paid'),
      ),
  });

  app.post('/quiz/attempts/:id/reject', {
    config: {access: 'parent'},
    schema: {
      summary: 'Reject a pending quiz reward',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      body: requestRejectionSchema,
      response: {200: quizAttemptSchema},
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        resolveQuizReward(scope, params.id, 'rejected', body.reason),
      ),
  });

  app.put('/children/:id/quiz-reward', {
    config: {access: 'parent'},
    schema: {
      summary: 'Set the reward for each correct answer',
      params: idParamsSchema,
      body: quizRewardSchema,
      response: {200: quizRewardSchema},
    },
    handler: async ({caller, params, body}) => {
      await runFamilyWrite(context, caller, scope =>
        setQuizReward(scope, params.id, body.rewardPerAnswerPaise),
      );
      return body;
    },
  });

  app.post('/operations/quizzes', {
    config: {access: 'operations'},
    schema: {
      summary: "Publish a week's quiz",
      body: newQuizSchema,
      response: {200: idResponseSchema},
    },
    handler: ({body}) => publishQuiz(context.database, body),
  });
}
