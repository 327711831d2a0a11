import {
  childQuerySchema,
  childRequestPageSchema,
  pageQuerySchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {getChild, listChildIds, readFamilyScope} from '../../core/family/scope';
import type {App} from '../../http/types';
import {listRequests} from './queries';

export function registerRequestRoutes(app: App, context: ServerContext): void {
  app.get('/requests', {
    config: {access: 'member'},
    schema: {
      summary:
        "List one child's or all children's requests, with their outcomes",
      querystring: pageQuerySchema.extend(childQuerySchema.shape),
      response: {200: childRequestPageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      const childUserIds = query.childUserId
        ? [getChild(scope, query.childUserId).id]
        : listChildIds(scope);
      return listRequests(scope.database, childUserIds, query);
    },
  });
}
