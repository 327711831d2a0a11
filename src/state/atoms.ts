import type {Locale} from '@potli/common';
import {atom, atomFamily} from 'recoil';
import type {StoredState} from '../services/LocalStore';
import type {SignOutCause} from '../services/openSession';
import type {AppPin, CacheEntry} from '../services/storedFormats';

export interface QueryState extends Partial<CacheEntry> {
  /** Why the latest request failed. The previous `json` stays. */
  error?: unknown;
}

export const isSignedInAtom = atom<boolean>({key: 'isSignedIn'});
export const signOutCauseAtom = atom<SignOutCause>({key: 'signOutCause'});
export const preferencesAtom = atom<StoredState['preferencesByUserId']>({
  key: 'preferences',
});
export const unsentLocaleAtom = atom<Locale | null>({key: 'unsentLocale'});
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

/** When each visible response that is no longer current was fetched, by the id of its reader. */
export const staleFetchTimesAtom = atom<Record<string, number>>({
  key: 'staleFetchTimes',
  default: {},
});
