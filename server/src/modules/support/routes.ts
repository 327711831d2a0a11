import {
  auditPageSchema,
  emptyResponseSchema,
  familyLookupSchema,
  familyReportSchema,
  feedbackReplySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  idResponseSchema,
  newCorrectionSchema,
  pageQuerySchema,
  phoneRecoverySchema,
  reconciliationSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {runMaintenance} from '../../database/createDatabase';
import type {App} from '../../http/types';
import {listAuditEntries} from './audit';
import {lookUpFamily} from './familyReport';
import {reconcileLedger} from './reconciliation';
import {postCorrection, recoverParentPhone, replyToFeedback} from './service';

export function registerSupportRoutes(app: App, context: ServerContext): void {
  app.get('/operations/reconciliation', {
    config: {access: 'operations'},
    schema: {
      summary: 'Check every balance against its entries',
      response: {200: reconciliationSchema},
    },
    handler: () => runMaintenance(context.config.databaseUrl, reconcileLedger),
  });

  // A POST keeps the number out of URLs, and so out of a proxy's logs.
  app.post('/operations/family-lookups', {
    config: {access: 'operations'},
    schema: {
      summary: "Find a family by a member's number",
      body: familyLookupSchema,
      response: {200: familyReportSchema},
    },
    handler: ({body}) => lookUpFamily(context, body),
  });

  app.put('/operations/parents/:id/phone', {
    config: {access: 'operations'},
    schema: {
      summary: 'Change the number of a parent who lost it',
      params: idParamsSchema,
      body: phoneRecoverySchema,
      response: {200: emptyResponseSchema},
    },
    handler: ({params, body}) => recoverParentPhone(context, params.id, body),
  });

  app.post('/operations/corrections', {
    config: {access: 'operations'},
    schema: {
      summary: 'Credit or debit an account, with a reason',
      headers: idempotencyHeadersSchema,
      body: newCorrectionSchema,
      response: {200: idResponseSchema},
    },
    handler: ({headers, body}) =>
      postCorrection(context, headers['idempotency-key'], body),
  });

  app.post('/operations/feedback/:id/replies', {
    config: {access: 'operations'},
    schema: {
      summary: "Reply to feedback, into its sender's inbox",
      params: idParamsSchema,
      body: feedbackReplySchema,
      response: {200: emptyResponseSchema},
    },
    handler: ({params, body}) => replyToFeedback(context, params.id, body),
  });

  app.get('/operations/audit-entries', {
    config: {access: 'operations'},
    schema: {
      summary: 'List the support actions',
      querystring: pageQuerySchema,
      response: {200: auditPageSchema},
    },
    handler: ({query}) => listAuditEntries(context.database, query),
  });
}
