import type {User} from '@potli/common';
import type {ReactElement} from 'react';
import {Text} from 'react-native';
import {getInitial} from '../presentation/formatters';
import {useChildren} from '../state/session';
import {useColors, type ColorRole} from '../theme/theme';
import {TintedCircle} from './Icon';

const CHILD_COLORS: ColorRole[] = [
  'series-4',
  'series-3',
  'series-2',
  'series-1',
  'series-5',
  'series-6',
];

/** A member's initial. Siblings get different colours, in the order in which they joined. */
export const Avatar = ({user}: {user: User}): ReactElement => {
  const childIndex = useChildren().findIndex(
    child => child.user.id === user.id,
  );
  const color = CHILD_COLORS[childIndex % CHILD_COLORS.length] ?? 'link';
  return (
    <TintedCircle color={color} size={44}>
      <Text
        allowFontScaling={false}
        className="text-lg font-bold"
        style={{color: useColors()[color]}}>
        {getInitial(user.displayName)}
      </Text>
    </TintedCircle>
  );
};
