import {
  emptyResponseSchema,
  notificationPageSchema,
  notificationSettingsSchema,
} from '@potli/common';
import {buildQuery, buildWrite} from './requests';

export const notificationApi = {
  listNotifications: () => buildQuery('/notifications', notificationPageSchema),
  /** Without `ids`, marks every notification. */
  markAsRead: (ids?: string[]) =>
    buildWrite('POST', '/notifications/read', emptyResponseSchema, {ids}),
  setSmsEnabled: (isSmsEnabled: boolean) =>
    buildWrite('PUT', '/notification-settings', notificationSettingsSchema, {
      isSmsEnabled,
    }),
};
