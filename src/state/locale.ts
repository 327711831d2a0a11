import type {Locale, User} from '@potli/common';
import {useEffect, useEffectEvent} from 'react';
import {useRecoilValue, useSetRecoilState} from 'recoil';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {familyApi} from '../services/api/families';
import type {DeviceServices} from '../services/deviceServices';
import {useInterval} from '../utils/useInterval';
import {unsentLocaleAtom} from './atoms';
import {useIsOffline} from './connection';
import {useInvalidateQueries} from './queries';
import {useOptionalMe, useUser} from './session';

const RETRY_INTERVAL_MS = 15_000;

/** Returns the choice that the server does not have yet, or else the user's saved choice, or else the phone's language. */
export function getUserLocale(
  unsentLocale: Locale | null,
  user: User | null | undefined,
  {getDeviceLocale}: DeviceServices,
): Locale {
  return (
    unsentLocale ?? (user?.isLocaleChosen ? user.locale : getDeviceLocale())
  );
}

export function useLocale(): Locale {
  return getUserLocale(
    useRecoilValue(unsentLocaleAtom),
    useOptionalMe()?.user,
    useServices(),
  );
}

/** A choice applies at once, also offline or before signing in. `useLocaleSync` sends it. */
export function useSetUnsentLocale(): (locale: Locale | null) => void {
  const {store, reportUnexpectedError} = useSession();
  const setUnsentLocale = useSetRecoilState(unsentLocaleAtom);
  return locale => {
    setUnsentLocale(locale);
    store.saveUnsentLocale(locale).catch(reportUnexpectedError);
  };
}

/** Keeps the server's copy of the language current, for SMS and the user's other phones. */
export function useLocaleSync(): void {
  const {api, reportUnexpectedError} = useSession();
  const user = useUser();
  const locale = useLocale();
  const hasUnsentChoice = useRecoilValue(unsentLocaleAtom) !== null;
  const setUnsentLocale = useSetUnsentLocale();
  const invalidateQueries = useInvalidateQueries();
  const isOffline = useIsOffline();
  const isSaved =
    user.locale === locale && (user.isLocaleChosen || !hasUnsentChoice);

  const saveLocale = (): void => {
    if (!isSaved) {
      api
        .sendRequest(familyApi.saveLocale({locale, isChosen: hasUnsentChoice}))
        .then(invalidateQueries, reportUnexpectedError);
    }
  };
  const saveLatestLocale = useEffectEvent(saveLocale);
  // `isSaved` is not a dependency, or two phones in different languages would keep overwriting each other.
  useEffect(() => {
    if (!isOffline) {
      saveLatestLocale();
    }
  }, [hasUnsentChoice, isOffline, locale]);
  useInterval(
    saveLocale,
    hasUnsentChoice && !isOffline ? RETRY_INTERVAL_MS : null,
  );

  const clearChoice = useEffectEvent(() => setUnsentLocale(null));
  useEffect(() => {
    if (isSaved && hasUnsentChoice) {
      clearChoice();
    }
  }, [hasUnsentChoice, isSaved]);
}
