import type {ReactElement} from 'react';
import {Circle, Path, Svg} from 'react-native-svg';
import {useColors} from '../theme/theme';

/** The pouch's outline, in a view box of 96 by 96. */
export const POUCH_PATHS = {
  top: 'M37 31 28 13c-1-3 2-5 5-4l6 3 6-5c2-1.5 4-1.5 6 0l6 5 6-3c3-1 6 1 5 4l-9 18z',
  body: 'M37 31C24 39 13 53 13 67c0 15 12 23 35 23s35-8 35-23c0-14-11-28-24-36z',
  cord: 'M35 31h26c6-1 11-1 15 2M61 31c5 2 9 5 11 10',
};

/** A drawstring pouch with a rupee coin. */
export const Logo = ({size}: {size: number}): ReactElement => {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Path d={POUCH_PATHS.top} fill={colors['accent-dark']} />
      <Path d={POUCH_PATHS.body} fill={colors.accent} />
      <Path
        d={POUCH_PATHS.cord}
        fill="none"
        stroke={colors['accent-foreground']}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={48} cy={64} r={17} fill={colors['accent-light']} />
      <Path
        d="M41 55h14M41 60.5h14M44 55c10 0 10 11 0 11h-2l10 8"
        fill="none"
        stroke={colors['accent-foreground']}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};
