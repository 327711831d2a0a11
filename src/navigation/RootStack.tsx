import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {RootStackParamList} from '../routes/types';
import {useColors} from '../theme/theme';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

export interface HeaderOptions {
  headerStyle: {backgroundColor: string};
  headerTintColor: string;
  headerTitleStyle: {fontSize: number; fontWeight: '600'};
  headerShadowVisible: boolean;
}

/** The blue header that the stack and the tabs share. */
export function useHeaderOptions(): HeaderOptions {
  const colors = useColors();
  return {
    headerStyle: {backgroundColor: colors.primary},
    headerTintColor: colors.inverse,
    headerTitleStyle: {fontSize: 18, fontWeight: '600'},
    headerShadowVisible: false,
  };
}

export function useStackOptions(): NativeStackNavigationOptions {
  return {...useHeaderOptions(), headerBackButtonDisplayMode: 'minimal'};
}
