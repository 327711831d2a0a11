import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {RecoilRoot, type MutableSnapshot} from 'recoil';
import {useServices} from '../context/ServicesContext';
import {SessionContext} from '../context/SessionContext';
import type {StoredState} from '../services/LocalStore';
import {
  openSession,
  type OpenedSession,
  type SignOutCause,
} from '../services/openSession';
import {
  announcedIdsAtom,
  appPinAtom,
  isLockedAtom,
  isSignedInAtom,
  preferencesAtom,
  queryStateAtoms,
  signOutCauseAtom,
  unsentLocaleAtom,
} from './atoms';

function initializeAtoms({set}: MutableSnapshot, state: StoredState): void {
  set(isSignedInAtom, state.tokens !== null);
  set(preferencesAtom, state.preferencesByUserId);
  set(unsentLocaleAtom, state.unsentLocale);
  set(appPinAtom, state.appPin);
  set(isLockedAtom, state.appPin !== null);
  set(announcedIdsAtom, state.announcedIds);
  for (const [url, entry] of state.cacheEntries) {
    set(queryStateAtoms(url), entry);
  }
}

/** Loads the stored state. A sign-out replaces the whole Recoil store, so nothing of that user remains. */
export const StateProvider = ({
  fallback,
  children,
}: PropsWithChildren<{fallback: ReactElement}>): ReactElement => {
  const services = useServices();
  const [session, setSession] = useState<OpenedSession>();
  const [signOutCause, setSignOutCause] = useState<SignOutCause>('user');
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => {
    function loadSession(cause: SignOutCause = 'user'): void {
      setSignOutCause(cause);
      openSession(services, loadSession).then(setSession, setLoadError);
    }
    loadSession();
  }, [services]);
  useEffect(() => () => session?.api.close(), [session]);

  if (loadError) {
    throw loadError;
  }
  if (!session) {
    return fallback;
  }
  return (
    <RecoilRoot
      key={session.store.sessionId}
      initializeState={snapshot => {
        initializeAtoms(snapshot, session.storedState);
        snapshot.set(signOutCauseAtom, signOutCause);
      }}>
      <SessionContext value={session}>{children}</SessionContext>
    </RecoilRoot>
  );
};
