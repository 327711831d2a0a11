import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ThemeScope} from '../theme/ThemeScope';
import {Logo} from './Logo';

/** Continues the native launch screen while the stored state loads. */
export const LaunchView = (): ReactElement => (
  <ThemeScope>
    <View className="flex-1 items-center justify-center bg-primary">
      <Logo size={120} />
    </View>
  </ThemeScope>
);
