import {
  deletionCheckSchema,
  describeRefusal,
  emptyResponseSchema,
  idParamsSchema,
  userQuerySchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  getChild,
  getSelfOrChild,
  readFamilyScope,
} from '../../core/family/scope';
import type {App} from '../../http/types';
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
      const blockers = await listDeletionBlockers(
        scope,
        getSelfOrChild(scope, query.userId),
      );
      return {
        blockers: blockers.map(blocker =>
          describeRefusal(scope.locale, blocker),
        ),
      };
    },
  });

  app.delete('/children/:id', {
    config: {access: 'parent'},
    schema: {
      summary: "Delete a child's account",
      params: idParamsSchema,
      response: {200: emptyResponseSchema},
    },
    handler: async ({caller, params}) => {
      await deleteMember(context, caller, scope => getChild(scope, params.id));
      return {};
    },
  });

  app.delete('/me', {
    config: {access: 'parent'},
    schema: {
      summary: "Delete the parent's account",
      response: {200: emptyResponseSchema},
    },
    handler: async ({caller}) => {
      await deleteMember(context, caller, scope => scope.parent);
      return {};
    },
  });
}
