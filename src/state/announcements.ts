import type {Notification} from '@potli/common';
import {useEffect, useEffectEvent} from 'react';
import {useRecoilState} from 'recoil';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {announcedIdsAtom} from './atoms';
import {useMe} from './session';

const MAX_ANNOUNCED_ID_COUNT = 100;

/** Lists the unread `notifications` that are newer than every known one. An older item only moved up as newer ones were read. */
export function listNewNotifications(
  notifications: Notification[],
  knownIds: string[],
): Notification[] {
  const knownIndex = notifications.findIndex(({id}) => knownIds.includes(id));
  return knownIndex === -1 ? notifications : notifications.slice(0, knownIndex);
}

/** Calls `onNewNotifications` once for each batch of new unread notifications, the newest first. */
export function useNewNotifications(
  onNewNotifications: (notifications: Notification[]) => void,
): void {
  const {store} = useSession();
  const {reportError} = useServices();
  const {unreadNotifications} = useMe();
  const [announcedIds, setAnnouncedIds] = useRecoilState(announcedIdsAtom);

  const dispatchNewNotifications = useEffectEvent(
    (notifications: Notification[]) => {
      const newNotifications = listNewNotifications(
        notifications,
        announcedIds ?? [],
      );
      const ids = [
        ...new Set([
          ...notifications.map(({id}) => id),
          ...(announcedIds ?? []),
        ]),
      ].slice(0, MAX_ANNOUNCED_ID_COUNT);
      setAnnouncedIds(ids);
      store.saveAnnouncedIds(ids).catch(reportError);
      // `announcedIds` is null for the first response of a session, whose notifications predate it.
      if (announcedIds !== null && newNotifications.length > 0) {
        onNewNotifications(newNotifications);
      }
    },
  );
  useEffect(
    () => dispatchNewNotifications(unreadNotifications),
    [unreadNotifications],
  );
}
