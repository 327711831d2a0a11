import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

const styles = StyleSheet.create({container: {flex: 1}});

export const KeyboardInset = ({children}: PropsWithChildren): ReactElement => {
  const insets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);
  // The keyboard covers the home bar, so no inset is needed above it.
  const visibleInsets = useMemo(
    () => (isKeyboardVisible ? {...insets, bottom: 0} : insets),
    [insets, isKeyboardVisible],
  );

  useEffect(() => {
    const timing = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${timing}Show`, () =>
        setIsKeyboardVisible(true),
      ),
      Keyboard.addListener(`keyboard${timing}Hide`, () =>
        setIsKeyboardVisible(false),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <SafeAreaInsetsContext value={visibleInsets}>
        {children}
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
};
