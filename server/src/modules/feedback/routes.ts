import {
  feedbackPageSchema,
  idResponseSchema,
  newFeedbackSchema,
  optionalIdempotencyHeadersSchema,
  pageQuerySchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {createFeedback, listFeedback} from './service';

export function registerFeedbackRoutes(app: App, context: ServerContext): void {
  app.post('/feedback', {
    config: {access: 'member'},
    schema: {
      summary: 'Send a question or feedback',
      headers: optionalIdempotencyHeadersSchema,
      body: newFeedbackSchema,
      response: {200: idResponseSchema},
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        createFeedback(context, scope, body),
      ),
  });

  app.get('/operations/feedback', {
    config: {access: 'operations'},
    schema: {
      summary: 'List feedback',
      querystring: pageQuerySchema,
      response: {200: feedbackPageSchema},
    },
    handler: ({query}) => listFeedback(context.database, query),
  });
}
