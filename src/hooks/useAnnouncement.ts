import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak each new `message` of the focused screen. `role="alert"` and `aria-live` do not do that on both platforms. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
