import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import english from '../i18n/en.json';
import {useOptionalChild, useUser} from '../state/session';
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

/** Returns the name of the route's child, if the user is a parent. */
export function useSubjectChildName(): string | undefined {
  const child = useOptionalChild(useSubjectUserId());
  return useUser().role === 'parent' ? child?.user.displayName : undefined;
}

/** For a parent, puts the name of the route's child into the header. */
export function useChildTitle(titleName: ChildTitleName): void {
  const {t} = useTranslation();
  const name = useSubjectChildName();
  useScreenTitle(name && t(`childTitles.${titleName}`, {name}));
}
