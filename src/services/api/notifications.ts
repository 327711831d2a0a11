import {
  emptyResponseSchema,
  notificationSchema,
  notificationSettingsSchema,
} from '@potli/common';
import * as z from 'zod';
import {buildQuery, buildWrite} from './requests';

/** Skips the kinds that a newer server has added, which would otherwise fail the whole response. */
export const knownNotificationsSchema = z
  .array(z.unknown())
  .transform(items =>
    items.flatMap(item => notificationSchema.safeParse(item).data ?? []),
  );

const knownNotificationPageSchema = z.object({
  items: knownNotificationsSchema,
  nextCursor: z.string().nullable(),
});

export const notificationApi = {
  listNotifications: () =>
    buildQuery('/notifications', knownNotificationPageSchema),
  /** Without `ids`, marks every notification. */
  markAsRead: (ids?: string[]) =>
    buildWrite('POST', '/notifications/read', emptyResponseSchema, {ids}),
  setSmsEnabled: (isSmsEnabled: boolean) =>
    buildWrite('PUT', '/notification-settings', notificationSettingsSchema, {
      isSmsEnabled,
    }),
};
