import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import english from '../i18n/en.json';
import {useMe} from '../state/session';
import {useSubjectUserId} from './useSubjectUserId';

/** Replaces the header's title, unless `title` is undefined. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title !== undefined) {
      navigation.setOptions({title});
    }
  }, [navigation, title]);
}

type ChildTitleName = keyof (typeof english)['childTitles'];

/** For a parent, puts the name of the route's child into the header. */
export function useChildTitle(titleName: ChildTitleName): void {
  const {t} = useTranslation();
  const userId = useSubjectUserId();
  const child = useMe().parentOverview?.children.find(
    ({user}) => user.id === userId,
  );
  useScreenTitle(
    child && t(`childTitles.${titleName}`, {name: child.user.displayName}),
  );
}
