import {useTranslation} from 'react-i18next';
import type {PendingWrite} from '../services/storedFormats';
import {useMe} from '../state/session';

type WriteState = 'pending' | 'failed' | 'succeeded';

/** Returns the function that describes a money write. For a parent, it names the child. */
export function useWriteDescriber(): (
  write: PendingWrite,
  state: WriteState,
) => string {
  const {t} = useTranslation();
  const children = useMe().parentOverview?.children ?? [];

  return ({kind, subjectId, childUserId = subjectId, amountPaise}, state) => {
    const child = children.find(({user}) => user.id === childUserId);
    return t(`moneyWrites.${kind}.${state}`, {
      context: child && 'named',
      replace: {amountPaise, name: child && child.user.displayName},
    });
  };
}
