import {childOverviewSchema, idParamsSchema, meSchema} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {getChild, readFamilySnapshot} from '../../core/family/scope';
import type {App} from '../../http/types';
import {getChildOverview, getMe} from './service';

export function registerOverviewRoutes(app: App, context: ServerContext): void {
  app.get('/me', {
    config: {access: 'session'},
    schema: {
      summary: "Get the caller's user, account and home screen",
      response: {200: meSchema},
    },
    handler: ({caller}) => getMe(context, caller),
  });

  app.get('/children/:id', {
    config: {access: 'member'},
    schema: {
      summary: "Get a child's overview",
      params: idParamsSchema,
      response: {200: childOverviewSchema},
    },
    handler: ({caller, params}) =>
      readFamilySnapshot(context, caller, scope =>
        getChildOverview(scope, getChild(scope, params.id)),
      ),
  });
}
