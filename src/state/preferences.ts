import {useRecoilState} from 'recoil';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import type {Preferences} from '../services/storedFormats';
import {preferencesAtom} from './atoms';

export function usePreferences(): [
  Preferences,
  (changes: Partial<Preferences>) => void,
] {
  const {store} = useSession();
  const {reportError} = useServices();
  const [preferences, setPreferences] = useRecoilState(preferencesAtom);

  function updatePreferences(changes: Partial<Preferences>): void {
    const updated = {...preferences, ...changes};
    setPreferences(updated);
    store.savePreferences(updated).catch(reportError);
  }
  return [preferences, updatePreferences];
}
