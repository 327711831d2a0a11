import {atom, atomFamily} from 'recoil';
import type {WriteOutcome} from '../services/api/moneyWrites';
import type {
  AppPin,
  CacheEntry,
  PendingWrite,
  Preferences,
} from '../services/storedFormats';

export interface QueryState extends Partial<CacheEntry> {
  /** Why the latest request failed. The previous `json` stays. */
  error?: unknown;
}

export interface TrackedWrite extends PendingWrite {
  /** `resolving`: the request got no definite answer, and its key is being resolved. */
  phase: 'sending' | 'resolving';
  /** Set when the outcome arrived after the screen that sent the write had closed. */
  outcome?: WriteOutcome;
}

export const isSignedInAtom = atom<boolean>({key: 'isSignedIn'});
export const wasSessionRevokedAtom = atom<boolean>({key: 'wasSessionRevoked'});
export const preferencesAtom = atom<Preferences>({key: 'preferences'});
export const appPinAtom = atom<AppPin | null>({key: 'appPin'});
export const isLockedAtom = atom<boolean>({key: 'isLocked'});
export const announcedIdsAtom = atom<string[] | null>({key: 'announcedIds'});
export const trackedWritesAtom = atom<TrackedWrite[]>({key: 'trackedWrites'});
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
