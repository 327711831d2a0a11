import {SECOND_MS, type CardDetails} from '@potli/common';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {useAsyncAction, type WriteStatus} from '../../hooks/useAsyncAction';
import {useScreenProtection} from '../../hooks/useScreenProtection';
import {spendingApi} from '../../services/api/spending';
import {useAppState} from '../../state/appState';
import {useAccount} from '../../state/session';

const REVEAL_MS = 30 * SECOND_MS;

export interface CardReveal extends WriteStatus {
  details: CardDetails | undefined;
  /** True while the app PIN is needed, because the device has no lock. */
  needsAppPin: boolean;
  requestReveal(): void;
  confirmAppPin(): void;
  hideDetails(): void;
}

/** Holds the card's details in memory for 30 seconds, and only while the screen and the app are in view. */
export function useCardReveal(): CardReveal {
  const {t} = useTranslation();
  const {api} = useSession();
  const {authenticateWithDeviceLock} = useServices();
  const {runAction, ...status} = useAsyncAction();
  const [details, setDetails] = useState<CardDetails>();
  const [needsAppPin, setNeedsAppPin] = useState(false);
  const isProtected = useScreenProtection();
  const appState = useAppState();
  const isFocused = useIsFocused();
  const isFrozen = useAccount().status === 'frozen';

  if (details && (!isFocused || appState === 'background' || isFrozen)) {
    setDetails(undefined);
  }
  useEffect(() => {
    if (details) {
      const timer = setTimeout(() => setDetails(undefined), REVEAL_MS);
      return () => clearTimeout(timer);
    }
  }, [details]);

  async function fetchDetails(): Promise<void> {
    setNeedsAppPin(false);
    setDetails(await api.sendRequest(spendingApi.getCardDetails()));
  }

  return {
    ...status,
    // iOS is `inactive` in the app switcher, whose preview must not show the details.
    details: appState === 'inactive' || !isProtected ? undefined : details,
    needsAppPin,
    requestReveal: () =>
      runAction(async () => {
        const result = await authenticateWithDeviceLock(t('card.reveal'));
        setNeedsAppPin(result === 'unavailable');
        if (result === 'authenticated') {
          await fetchDetails();
        }
      }),
    confirmAppPin: () => runAction(fetchDetails),
    hideDetails() {
      setNeedsAppPin(false);
      setDetails(undefined);
    },
  };
}
