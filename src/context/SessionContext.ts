import {createContext, useContext} from 'react';
import {ApiClient} from '../services/api/ApiClient';
import {LocalStore} from '../services/LocalStore';
import {requireValue} from '../utils/requireValue';

/** The objects that live from launch, or from a sign-out, until the next sign-out. */
export interface Session {
  api: ApiClient;
  store: LocalStore;
  signOut(): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return requireValue(useContext(SessionContext), 'SessionContext');
}
