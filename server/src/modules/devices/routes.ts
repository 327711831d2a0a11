import {
  deviceSessionPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  userQuerySchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {getSelfOrChild, readFamilyScope} from '../../core/family/scope';
import {createSinglePage} from '../../http/pagination';
import type {App} from '../../http/types';
import {listDeviceSessions} from './queries';
import {revokeDeviceSession, revokeOtherSessions} from './service';

export function registerDeviceRoutes(app: App, context: ServerContext): void {
  app.get('/sessions', {
    config: {access: 'member'},
    schema: {
      summary: "List the caller's or a child's signed-in devices",
      querystring: userQuerySchema,
      response: {200: deviceSessionPageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return createSinglePage(
        await listDeviceSessions(scope, getSelfOrChild(scope, query.userId)),
      );
    },
  });

  app.delete('/sessions/:id', {
    config: {access: 'member'},
    schema: {
      summary: 'Sign a device out',
      params: idParamsSchema,
      response: {200: emptyResponseSchema},
    },
    handler: async ({caller, params}) =>
      revokeDeviceSession(
        context,
        await readFamilyScope(context, caller),
        params.id,
      ),
  });

  app.post('/auth/logout-others', {
    config: {access: 'session'},
    schema: {
      summary: "Revoke the caller's other sessions",
      response: {200: emptyResponseSchema},
    },
    handler: ({caller}) => revokeOtherSessions(context, caller),
  });
}
