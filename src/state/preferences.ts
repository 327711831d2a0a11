import {useRecoilState, useRecoilValue} from 'recoil';
import {useSession} from '../context/SessionContext';
import {preferencesSchema, type Preferences} from '../services/storedFormats';
import {requireValue} from '../utils/requireValue';
import {preferencesAtom} from './atoms';
import {userIdSelector} from './session';

const DEFAULT_PREFERENCES = preferencesSchema.parse({});

/** The signed-in user's preferences. With no user, they are the defaults. */
export function usePreferences(): [
  Preferences,
  (changes: Partial<Preferences>) => void,
] {
  const {store, reportUnexpectedError} = useSession();
  const userId = useRecoilValue(userIdSelector);
  const [preferencesByUserId, setPreferencesByUserId] =
    useRecoilState(preferencesAtom);
  const preferences = preferencesByUserId[userId ?? ''] ?? DEFAULT_PREFERENCES;

  function updatePreferences(changes: Partial<Preferences>): void {
    const ownerId = requireValue(userId, 'userId');
    const updatedPreferences = {...preferences, ...changes};
    setPreferencesByUserId({
      ...preferencesByUserId,
      [ownerId]: updatedPreferences,
    });
    store
      .savePreferences(ownerId, updatedPreferences)
      .catch(reportUnexpectedError);
  }

  return [preferences, updatePreferences];
}
