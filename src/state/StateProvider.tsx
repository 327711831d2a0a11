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
import {openSession, type OpenedSession} from '../services/openSession';
import {
  announcedIdsAtom,
  appPinAtom,
  isLockedAtom,
  isSignedInAtom,
  preferencesAtom,
  queryStateAtoms,
  wasSessionRevokedAtom,
} from './atoms';

function initializeAtoms({set}: MutableSnapshot, state: StoredState): void {
  set(isSignedInAtom, state.tokens !== null);
  set(preferencesAtom, state.preferences);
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
  const [wasSessionRevoked, setWasSessionRevoked] = useState(false);
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => {
    function loadSession(wasRevoked = false): void {
      setWasSessionRevoked(wasRevoked);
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
        snapshot.set(wasSessionRevokedAtom, wasSessionRevoked);
      }}>
      <SessionContext value={session}>{children}</SessionContext>
    </RecoilRoot>
  );
};
