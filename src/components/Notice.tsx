import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import type {IconName, Tone} from '../theme/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const TONE_CLASSES = {
  link: 'bg-link-tint',
  positive: 'bg-positive-tint',
  negative: 'bg-negative-tint',
  warning: 'bg-warning-tint',
};
const TONE_ICONS: Record<Tone, IconName> = {
  link: 'information',
  positive: 'check-circle',
  negative: 'alert-circle',
  warning: 'alert',
};

interface Props extends PropsWithChildren {
  message: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

/** A tinted message. `children` are its actions. */
export const Notice = ({
  message,
  tone = 'link',
  icon = TONE_ICONS[tone],
  className = '',
  children,
}: Props): ReactElement => {
  useAnnouncement(tone === 'negative' ? message : undefined);
  return (
    <View
      className={`gap-2 rounded-card p-3 ${TONE_CLASSES[tone]} ${className}`}>
      <View className="flex-row gap-2">
        <Icon name={icon} color={tone} size={20} />
        <AppText
          variant="label"
          role={tone === 'negative' ? 'alert' : undefined}
          className="flex-1">
          {message}
        </AppText>
      </View>
      {children ? (
        <View className="flex-row flex-wrap justify-end gap-2">{children}</View>
      ) : null}
    </View>
  );
};
