import {createContext, useContext} from 'react';
import type {Session} from '../services/openSession';
import {requireValue} from '../utils/requireValue';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return requireValue(useContext(SessionContext), 'SessionContext');
}
