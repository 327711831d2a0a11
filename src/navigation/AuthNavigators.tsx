import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CreateFamilyScreen from '../screens/auth/CreateFamilyScreen';
import InviteSignInScreen from '../screens/auth/InviteSignInScreen';
import JoinAsParentScreen from '../screens/auth/JoinAsParentScreen';
import JoinFamilyScreen from '../screens/auth/JoinFamilyScreen';
import OtpScreen from '../screens/auth/OtpScreen';
import PhoneScreen from '../screens/auth/PhoneScreen';
import RoleScreen from '../screens/auth/RoleScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import {RootStack, useStackOptions} from './RootStack';

export const SignInNavigator = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <RootStack.Navigator screenOptions={useStackOptions()}>
      <RootStack.Screen
        name="Welcome"
        component={WelcomeScreen}
        options={{headerShown: false}}
      />
      <RootStack.Screen
        name="Phone"
        component={PhoneScreen}
        options={{title: t('titles.SignIn')}}
      />
      <RootStack.Screen
        name="InviteSignIn"
        component={InviteSignInScreen}
        options={{title: t('titles.JoinFamily')}}
      />
      <RootStack.Screen
        name="Privacy"
        component={PrivacyScreen}
        options={{title: t('titles.Privacy')}}
      />
      <RootStack.Screen
        name="Otp"
        component={OtpScreen}
        options={{title: t('titles.SignIn')}}
      />
    </RootStack.Navigator>
  );
};

export const OnboardingNavigator = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <RootStack.Navigator screenOptions={useStackOptions()}>
      <RootStack.Screen
        name="Role"
        component={RoleScreen}
        options={{title: t('titles.Role')}}
      />
      <RootStack.Screen
        name="CreateFamily"
        component={CreateFamilyScreen}
        options={{title: t('titles.CreateFamily')}}
      />
      <RootStack.Screen
        name="JoinAsParent"
        component={JoinAsParentScreen}
        options={{title: t('titles.JoinFamily')}}
      />
      <RootStack.Screen
        name="JoinFamily"
        component={JoinFamilyScreen}
        options={{title: t('titles.JoinFamily')}}
      />
    </RootStack.Navigator>
  );
};
