import {formatRupees, type MemberColor} from '@potli/common';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useColors} from '../theme/theme';
import {AppText} from './AppText';
import {Logo} from './Logo';

// A longer amount would not fit a 320-point screen with large text.
const MAX_LARGE_LENGTH = 9;

interface Props extends PropsWithChildren {
  label: string;
  balancePaise: number;
  caption?: string;
  color?: MemberColor | null;
  /** Replaces the logo. */
  image?: ReactNode;
}

export const BalanceCard = ({
  label,
  balancePaise,
  caption,
  color,
  image = <Logo size={56} />,
  children,
}: Props): ReactElement => (
  <View
    className="gap-3 overflow-hidden rounded-card p-4"
    style={{backgroundColor: useColors()[`member-${color ?? 'blue'}`]}}>
    <View className="absolute -right-8 -top-10 h-36 w-36 rounded-full bg-scrim opacity-30" />
    <View>
      <View
        accessible
        aria-label={`${label} ${formatRupees(balancePaise)}`}
        className="pr-14">
        <AppText variant="label" color="inverse">
          {label}
        </AppText>
        <AppText
          variant={
            formatRupees(balancePaise).length > MAX_LARGE_LENGTH
              ? 'headline'
              : 'balance'
          }
          color="inverse">
          {formatRupees(balancePaise)}
        </AppText>
      </View>
      {caption ? (
        <AppText variant="label" color="inverse">
          {caption}
        </AppText>
      ) : null}
    </View>
    <View className="absolute right-4 top-4">{image}</View>
    {children}
  </View>
);
