import type {Notification} from '@potli/common';
import {useEffect, useEffectEvent} from 'react';
import {useRecoilState} from 'recoil';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {announcedIdsAtom} from './atoms';
import {useMe} from './session';

const MAX_ANNOUNCED_ID_COUNT = 100;

/** Calls `onArrival` once for each batch of new unread notifications, the newest first. */
export function useNewNotifications(
  onArrival: (notifications: Notification[]) => void,
): void {
  const {store} = useSession();
  const {reportError} = useServices();
  const {unreadNotifications} = useMe();
  const [announcedIds, setAnnouncedIds] = useRecoilState(announcedIdsAtom);

  const announceNew = useEffectEvent((notifications: Notification[]) => {
    // An item older than an announced one only moved up as newer ones were read.
    const knownIndex = notifications.findIndex(({id}) =>
      announcedIds?.includes(id),
    );
    const newNotifications =
      knownIndex === -1 ? notifications : notifications.slice(0, knownIndex);
    const ids = [
      ...new Set([...notifications.map(({id}) => id), ...(announcedIds ?? [])]),
    ].slice(0, MAX_ANNOUNCED_ID_COUNT);
    setAnnouncedIds(ids);
    store.saveAnnouncedIds(ids).catch(reportError);
    // What was unread before signing in is not news.
    if (announcedIds !== null && newNotifications.length > 0) {
      onArrival(newNotifications);
    }
  });
  useEffect(() => announceNew(unreadNotifications), [unreadNotifications]);
}
