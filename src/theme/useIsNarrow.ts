import {useWindowDimensions} from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** True if large text leaves too little width for the regular layout. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
