import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorRole, IconName} from '../theme/theme';
import {AppText, HintText} from './AppText';
import {IconCircle} from './Icon';
import {Illustration} from './Illustration';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorRole;
  isIllustrated?: boolean;
}

/** A centred picture and message. `children` are its actions. */
export const EmptyState = ({
  icon,
  title,
  message,
  color = 'link',
  isIllustrated = false,
  children,
}: Props): ReactElement => (
  <View className="gap-2 px-4 py-6">
    <View className="mb-1 items-center">
      {isIllustrated ? (
        <Illustration icon={icon} color={color} />
      ) : (
        <IconCircle icon={icon} color={color} size={72} />
      )}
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
