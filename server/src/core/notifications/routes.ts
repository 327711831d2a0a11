import {
  emptyResponseSchema,
  notificationPageSchema,
  notificationReadSchema,
  notificationSettingsSchema,
  pageQuerySchema,
} from '@potli/common';
import type {App} from '../../http/types';
import type {ServerContext} from '../context';
import {readFamilyScope, runFamilyWrite} from '../family/scope';
import {listNotifications} from './queries';
import {markNotificationsRead, setSmsEnabled} from './service';

export function registerNotificationRoutes(
  app: App,
  context: ServerContext,
): void {
  app.get('/notifications', {
    config: {access: 'member'},
    schema: {
      summary: "List the caller's notifications",
      querystring: pageQuerySchema,
      response: {200: notificationPageSchema},
    },
    handler: async ({caller, query}) =>
      listNotifications(await readFamilyScope(context, caller), query),
  });

  app.post('/notifications/read', {
    config: {access: 'member'},
    schema: {
      summary: 'Mark some or all notifications as read',
      body: notificationReadSchema,
      response: {200: emptyResponseSchema},
    },
    handler: async ({caller, body}) => {
      await runFamilyWrite(context, caller, scope =>
        markNotificationsRead(scope, body.ids),
      );
      return {};
    },
  });

  app.put('/notification-settings', {
    config: {access: 'member'},
    schema: {
      summary: 'Turn SMS for urgent notifications on or off',
      body: notificationSettingsSchema,
      response: {200: notificationSettingsSchema},
    },
    handler: async ({caller, body}) => {
      await runFamilyWrite(context, caller, scope =>
        setSmsEnabled(scope, body.isSmsEnabled),
      );
      return body;
    },
  });
}
