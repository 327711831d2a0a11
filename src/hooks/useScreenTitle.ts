import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';

/** Replaces the header's title, unless `title` is undefined. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title !== undefined) {
      navigation.setOptions({title});
    }
  }, [navigation, title]);
}
