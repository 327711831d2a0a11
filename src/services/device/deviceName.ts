import {MAX_NAME_LENGTH} from '@potli/common';
import {Platform} from 'react-native';

export function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`.slice(
      0,
      MAX_NAME_LENGTH,
    );
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
