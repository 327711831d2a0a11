import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Circle, Path, Rect, Svg} from 'react-native-svg';
import {useColors, type ColorRole, type IconName} from '../theme/theme';
import {IconCircle} from './Icon';

const WIDTH = 148;
const HEIGHT = 92;
const COIN_TOPS = [80, 72, 64];

/** An icon among coins and sparkles, for an empty state or a success. */
export const Illustration = ({
  icon,
  color,
}: {
  icon: IconName;
  color: ColorRole;
}): ReactElement => {
  const colors = useColors();
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{width: WIDTH, height: HEIGHT}}>
      <IconCircle icon={icon} color={color} size={84} />
      <View className="absolute">
        <Svg width={WIDTH} height={HEIGHT}>
          {COIN_TOPS.map((top, index) => (
            <Rect
              key={top}
              x={102 + (index % 2) * 3}
              y={top}
              width={28}
              height={8}
              rx={4}
              fill={colors.accent}
              stroke={colors['accent-dark']}
              strokeWidth={1.5}
            />
          ))}
          <Circle cx={30} cy={74} r={12} fill={colors.accent} />
          <Circle cx={30} cy={74} r={7} fill={colors['accent-light']} />
          <Path
            d="M20 14q2 9 10 11-8 2-10 11-2-9-10-11 8-2 10-11z"
            fill={colors.accent}
          />
          <Path
            d="M128 8q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7z"
            fill={colors[color]}
          />
          <Circle cx={138} cy={42} r={3} fill={colors.accent} />
          <Circle cx={8} cy={52} r={2.5} fill={colors[color]} />
        </Svg>
      </View>
    </View>
  );
};
