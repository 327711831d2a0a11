import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useContext, useEffect, type ReactElement} from 'react';
import {useColorScheme, View} from 'react-native';
import {KeyboardInset} from '../components/KeyboardInset';
import {useServices} from '../context/ServicesContext';
import AccountLoadingScreen from '../screens/auth/AccountLoadingScreen';
import LockScreen from '../screens/auth/LockScreen';
import {familyApi} from '../services/api/families';
import {useBackgroundLock, useIsLocked} from '../state/appLock';
import {useConnectionMonitor, useIsOffline} from '../state/connection';
import {usePreferences} from '../state/preferences';
import {useCachedQuery} from '../state/queries';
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

const LockableNavigator = (): ReactElement => {
  const isSignedIn = useIsSignedIn();
  const isLocked = useIsLocked();
  const theme = useNavigationTheme();
  return (
    <View className="flex-1 bg-page">
      {/* The screens stay mounted under the lock, so typed text survives it. */}
      <View className="flex-1" collapsable={false} aria-hidden={isLocked}>
        <KeyboardInset>
          <NavigationContainer theme={theme}>
            {isSignedIn ? <SignedInNavigator /> : <SignInNavigator />}
          </NavigationContainer>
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
