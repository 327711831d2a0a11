import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorRole} from '../theme/theme';
import {AppText, HintText} from './AppText';
import {IconCircle, type IconName} from './Icon';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorRole;
}

/** A centred picture and message. `children` are its actions. */
export const EmptyState = ({
  icon,
  title,
  message,
  color = 'link',
  children,
}: Props): ReactElement => (
  <View className="gap-2 px-4 py-6">
    <View className="mb-1 items-center">
      <IconCircle icon={icon} color={color} size={72} />
    </View>
    <AppText variant="heading" className="text-center">
      {title}
    </AppText>
    {message ? <HintText className="text-center">{message}</HintText> : null}
    {children ? (
      <View className="mt-2 items-center gap-2">{children}</View>
    ) : null}
  </View>
);
