import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useRef,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useColorScheme, View} from 'react-native';
import {KeyboardInset} from '../components/KeyboardInset';
import {useServices} from '../context/ServicesContext';
import {getLocale, setLocale, subscribeToLocale} from '../i18n/i18n';
import AccountLoadingScreen from '../screens/auth/AccountLoadingScreen';
import LockScreen from '../screens/auth/LockScreen';
import {familyApi} from '../services/api/families';
import {useBackgroundLock, useIsLocked} from '../state/appLock';
import {useConnectionMonitor, useIsOffline} from '../state/connection';
import {useLocale} from '../state/locale';
import {usePreferences} from '../state/preferences';
import {useCachedQuery, useInvalidateQueries} from '../state/queries';
import {useIsSignedIn} from '../state/session';
import {ThemeScope} from '../theme/ThemeScope';
import {ColorSchemeContext, useColors} from '../theme/theme';
import {OnboardingNavigator, SignInNavigator} from './AuthNavigators';
import {MemberNavigator} from './MemberNavigator';

/** Keeps `/me` fresh, and chooses the screens by it. */
const SignedInNavigator = (): ReactElement => {
  const result = useCachedQuery(familyApi.getMe(), !useIsOffline());
  if (!result.data) {
    return <AccountLoadingScreen result={result} />;
  }
  return result.data.user ? <MemberNavigator /> : <OnboardingNavigator />;
};

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    ...DefaultTheme,
    dark: useContext(ColorSchemeContext) === 'dark',
    colors: {
      primary: colors.link,
      background: colors.page,
      card: colors.card,
      text: colors.foreground,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

/** A change of language mounts the same screens again, so that no text stays in the previous one. */
const LocalizedContainer = ({
  children,
}: PropsWithChildren): ReactElement | null => {
  const locale = useLocale();
  const theme = useNavigationTheme();
  const invalidateQueries = useInvalidateQueries();
  const activeLocale = useSyncExternalStore(subscribeToLocale, getLocale);
  const navigationStateRef = useRef<NavigationState>(undefined);

  useEffect(() => {
    if (activeLocale !== locale) {
      setLocale(locale);
      invalidateQueries();
    }
  }, [activeLocale, invalidateQueries, locale]);

  return activeLocale === locale ? (
    <NavigationContainer
      theme={theme}
      initialState={navigationStateRef.current}
      onStateChange={state => (navigationStateRef.current = state)}>
      {children}
    </NavigationContainer>
  ) : null;
};

const LockableNavigator = (): ReactElement => {
  const isSignedIn = useIsSignedIn();
  const isLocked = useIsLocked();
  return (
    <View className="flex-1 bg-page">
      {/* The screens stay mounted under the lock, so typed text survives it. */}
      <View className="flex-1" collapsable={false} aria-hidden={isLocked}>
        <KeyboardInset>
          <LocalizedContainer>
            {isSignedIn ? <SignedInNavigator /> : <SignInNavigator />}
          </LocalizedContainer>
        </KeyboardInset>
      </View>
      {isLocked && <LockScreen />}
    </View>
  );
};

export const RootNavigator = (): ReactElement => {
  const {setNativeTheme} = useServices();
  const [{theme}] = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useConnectionMonitor();
  useBackgroundLock();
  useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);
  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
      <ThemeScope>
        <LockableNavigator />
      </ThemeScope>
    </ColorSchemeContext>
  );
};
