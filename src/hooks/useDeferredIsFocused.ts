import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {startTransition, useCallback, useState} from 'react';

/** `useIsFocused`, except that the render caused by a blur does not delay the screen that is opening. */
export function useDeferredIsFocused(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      setIsFocused(true);
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}
