import {
  feedbackPageSchema,
  idResponseSchema,
  newFeedbackSchema,
  optionalIdempotencyHeadersSchema,
  pageQuerySchema,
  privacyContactSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import {buildPublicConfig} from '../../core/sessions/accessControl';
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
      sendIdempotentWrite(context, reply, scope => createFeedback(scope, body)),
  });

  app.get('/privacy-contact', {
    config: buildPublicConfig(context),
    schema: {
      summary: "Get the privacy notice's grievance contact",
      response: {200: privacyContactSchema},
    },
    handler: async () => ({
      grievanceContact: context.config.grievanceContact ?? null,
    }),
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
