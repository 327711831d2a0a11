import type {MemberColor, User} from '@potli/common';
import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import {getInitial} from '../presentation/formatters';
import {useChildren} from '../state/session';
import {useColors} from '../theme/theme';
import {Icon} from './Icon';

const DEFAULT_COLORS: MemberColor[] = [
  'teal',
  'pink',
  'purple',
  'orange',
  'slate',
];

export const Avatar = ({
  user,
  size = 44,
}: {
  user: User;
  size?: number;
}): ReactElement => {
  const childIndex = useChildren().findIndex(
    child => child.user.id === user.id,
  );
  const color =
    user.color ?? DEFAULT_COLORS[childIndex % DEFAULT_COLORS.length] ?? 'blue';
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: useColors()[`member-${color}`],
      }}>
      {user.avatar ? (
        <Icon
          name={user.avatar}
          color="inverse"
          size={Math.round(size * 0.6)}
        />
      ) : (
        <Text
          allowFontScaling={false}
          className="font-bold text-inverse"
          style={{fontSize: size * 0.42}}>
          {getInitial(user.displayName)}
        </Text>
      )}
    </View>
  );
};
