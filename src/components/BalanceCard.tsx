import {formatRupees} from '@potli/common';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Logo} from './Logo';

interface Props extends PropsWithChildren {
  label: string;
  balancePaise: number;
  caption?: string;
}

export const BalanceCard = ({
  label,
  balancePaise,
  caption,
  children,
}: Props): ReactElement => (
  <View className="gap-3 overflow-hidden rounded-card bg-primary p-4">
    <View className="absolute -right-8 -top-10 h-36 w-36 rounded-full bg-primary-dark" />
    <View className="absolute right-4 top-4">
      <Logo size={56} />
    </View>
    <View>
      <View
        accessible
        aria-label={`${label} ${formatRupees(balancePaise)}`}
        className="pr-14">
        <AppText variant="label" color="inverse">
          {label}
        </AppText>
        <AppText
          variant="balance"
          color="inverse"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {formatRupees(balancePaise)}
        </AppText>
      </View>
      {caption ? (
        <AppText variant="label" color="inverse">
          {caption}
        </AppText>
      ) : null}
    </View>
    {children}
  </View>
);
