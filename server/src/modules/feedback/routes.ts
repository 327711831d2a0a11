import {
  feedbackPageSchema,
  idResponseSchema,
  newFeedbackSchema,
  pageQuerySchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import type {App} from '../../http/types';
import {createFeedback, listFeedback} from './service';

export function registerFeedbackRoutes(app: App, context: ServerContext): void {
  app.post('/feedback', {
    config: {access: 'member'},
    schema: {
      summary: 'Send a question or feedback',
      body: newFeedbackSchema,
      response: {200: idResponseSchema},
    },
    handler: ({caller, body}) => createFeedback(context, caller, body),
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
