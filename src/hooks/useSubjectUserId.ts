import {useRoute} from '@react-navigation/native';
import {useUser} from '../state/session';

export function getChildUserId(params: object | undefined): string | undefined {
  return params &&
    'childUserId' in params &&
    typeof params.childUserId === 'string'
    ? params.childUserId
    : undefined;
}

/** For a screen that is both a tab and a view of a child: the route's child, or else the user. */
export function useSubjectUserId(): string {
  const {id} = useUser();
  return getChildUserId(useRoute().params) ?? id;
}
