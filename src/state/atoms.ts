import {atom, atomFamily} from 'recoil';
import type {AppPin, CacheEntry, Preferences} from '../services/storedFormats';

export interface QueryState extends Partial<CacheEntry> {
  /** Why the latest request failed. The previous `json` stays. */
  error?: unknown;
}

export const isSignedInAtom = atom<boolean>({key: 'isSignedIn'});
export const wasSessionRevokedAtom = atom<boolean>({key: 'wasSessionRevoked'});
export const preferencesAtom = atom<Preferences>({key: 'preferences'});
export const appPinAtom = atom<AppPin | null>({key: 'appPin'});
export const isLockedAtom = atom<boolean>({key: 'isLocked'});
export const announcedIdsAtom = atom<string[] | null>({key: 'announcedIds'});

export const hasNetworkAtom = atom({key: 'hasNetwork', default: true});
export const isServerReachableAtom = atom({
  key: 'isServerReachable',
  default: true,
});

/** Each increment makes the visible queries fetch again. */
export const revisionAtom = atom({key: 'revision', default: 0});

/** One atom for each URL. */
export const queryStateAtoms = atomFamily<QueryState, string>({
  key: 'queryState',
  default: {},
});
