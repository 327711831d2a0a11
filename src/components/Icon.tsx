import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useColors, type ColorRole, type IconName} from '../theme/theme';

// Appended to a hex colour, this makes it 14% opaque.
const TINT_ALPHA = '24';

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the text or the button around it carries the label. */
export const Icon = ({
  name,
  color = 'secondary',
  size = 24,
}: IconProps): ReactElement => (
  <MaterialDesignIcons
    name={name}
    color={useColors()[color]}
    size={size}
    aria-hidden
  />
);

const TintedCircle = ({
  color,
  size = 40,
  children,
}: PropsWithChildren<{color: ColorRole; size?: number}>): ReactElement => (
  <View
    aria-hidden
    className="items-center justify-center rounded-full"
    style={{
      width: size,
      height: size,
      backgroundColor: useColors()[color] + TINT_ALPHA,
    }}>
    {children}
  </View>
);

export const IconCircle = ({
  icon,
  color = 'link',
  size = 40,
}: {
  icon: IconName;
  color?: ColorRole;
  size?: number;
}): ReactElement => (
  // A tint of the dark warning text would look muddy.
  <TintedCircle color={color === 'warning' ? 'accent' : color} size={size}>
    <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
  </TintedCircle>
);
