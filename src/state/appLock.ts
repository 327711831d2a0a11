import {useLayoutEffect, useRef} from 'react';
import {useRecoilState, useRecoilValue, useSetRecoilState} from 'recoil';
import {useSession} from '../context/SessionContext';
import type {AppPin} from '../services/storedFormats';
import {requireValue} from '../utils/requireValue';
import {useIsForeground} from './appState';
import {appPinAtom, isLockedAtom} from './atoms';

export const PIN_LENGTH = 4;

export const MAX_PIN_ATTEMPT_COUNT = 5;
const BACKGROUND_LOCK_DELAY_MS = 60_000;

export interface AppPinControls {
  hasPin: boolean;
  remainingAttemptCount: number;
  /** Null removes the PIN. */
  savePin(pin: string | null): Promise<void>;
  /** Unlocks the app if `pin` is right. The fifth wrong entry signs the user out. */
  verifyPin(pin: string): Promise<boolean>;
}

export function useIsLocked(): boolean {
  return useRecoilValue(isLockedAtom);
}

export function useAppPin(): AppPinControls {
  const {store, signOut} = useSession();
  const [appPin, setAppPin] = useRecoilState(appPinAtom);
  const setIsLocked = useSetRecoilState(isLockedAtom);

  async function storeAppPin(updated: AppPin | null): Promise<void> {
    await store.saveAppPin(updated);
    setAppPin(updated);
  }

  async function verifyPin(pin: string): Promise<boolean> {
    const stored = requireValue(appPin, 'appPin');
    // The count is at its limit if the app was killed before it could sign out.
    const isCorrect =
      pin === stored.pin && stored.failedAttemptCount < MAX_PIN_ATTEMPT_COUNT;
    const failedAttemptCount = isCorrect ? 0 : stored.failedAttemptCount + 1;
    // The count is stored before the result shows, so a restart cannot reset it.
    await storeAppPin({...stored, failedAttemptCount});
    if (isCorrect) {
      setIsLocked(false);
    } else if (failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT) {
      await signOut();
    }
    return isCorrect;
  }

  return {
    hasPin: appPin !== null,
    remainingAttemptCount:
      MAX_PIN_ATTEMPT_COUNT - (appPin?.failedAttemptCount ?? 0),
    savePin: pin =>
      storeAppPin(pin === null ? null : {pin, failedAttemptCount: 0}),
    verifyPin,
  };
}

/** Locks the app when it returns after a minute in the background. */
export function useBackgroundLock(): void {
  const hasPin = useRecoilValue(appPinAtom) !== null;
  const setIsLocked = useSetRecoilState(isLockedAtom);
  const isForeground = useIsForeground();
  const backgroundedAtMsRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    if (isForeground && hasPin && backgroundedAtMsRef.current !== null) {
      const elapsedMs = Date.now() - backgroundedAtMsRef.current;
      // A negative duration means that the phone's clock was set back.
      if (elapsedMs >= BACKGROUND_LOCK_DELAY_MS || elapsedMs < 0) {
        setIsLocked(true);
      }
    }
    backgroundedAtMsRef.current = isForeground ? null : Date.now();
  }, [hasPin, isForeground, setIsLocked]);
}
