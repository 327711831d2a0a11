import {
  deletionCheckSchema,
  describeRefusal,
  emptyResponseSchema,
  idParamsSchema,
  optionalIdempotencyHeadersSchema,
  userQuerySchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  getChild,
  getSelfOrChild,
  readFamilyScope,
  runFamilyWrite,
} from '../../core/family/scope';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {countOpenRequests} from '../requests/queries';
import {removeSecondParent} from './parentRemoval';
import {deleteMember, listDeletionBlockers} from './service';

export function registerDeletionRoutes(app: App, context: ServerContext): void {
  app.get('/deletion-check', {
    config: {access: 'parent'},
    schema: {
      summary: 'List what prevents deleting a member',
      querystring: userQuerySchema,
      response: {200: deletionCheckSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      const member = getSelfOrChild(scope, query.userId);
      const blockers = await listDeletionBlockers(scope, member);
      const steps = blockers.map(blocker => ({
        ...blocker,
        message: describeRefusal(scope.locale, blocker),
      }));
      return {
        openRequestCount: await countOpenRequests(scope.database, member.id),
        steps,
        blockers: steps.map(step => step.message),
      };
    },
  });

  app.delete('/children/:id', {
    config: {access: 'parent'},
    schema: {
      summary: "Delete a child's account",
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: emptyResponseSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        deleteMember(scope, getChild(scope, params.id)),
      ),
  });

  app.delete('/parents/:id', {
    config: {access: 'parent'},
    schema: {
      summary: 'Remove the second parent, or leave as that parent',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: emptyResponseSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        removeSecondParent(scope, params.id),
      ),
  });

  app.delete('/me', {
    config: {access: 'parent'},
    schema: {
      summary: "Delete the parent's account",
      response: {200: emptyResponseSchema},
    },
    handler: ({caller}) =>
      runFamilyWrite(context, caller, scope =>
        deleteMember(scope, scope.member),
      ),
  });
}
