import type {PropsWithChildren, ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {i18n} from '../i18n/i18n';
import {AppText} from './AppText';
import {Button} from './Button';

export const Card = ({
  className = '',
  ...viewProps
}: ViewProps): ReactElement => (
  <View
    className={`gap-3 rounded-card bg-card p-4 ${className}`}
    {...viewProps}
  />
);

/** A card of list rows, which bring their own vertical padding. */
export const RowCard = ({children}: PropsWithChildren): ReactElement => (
  <View className="rounded-card bg-card px-4 py-1.5">{children}</View>
);

/** Lets a card of seven columns extend into the page's margin, so that each column is 44 points wide. */
export const WeekGridContainer = ({
  children,
}: PropsWithChildren): ReactElement => (
  <View className="w-full min-w-[308px] self-center">{children}</View>
);

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: {label: string; onPress(): void};
}

export const SectionCard = ({
  title,
  action,
  children,
}: SectionProps): ReactElement => (
  <View className="rounded-card bg-card px-4 pb-3 pt-1">
    <View className="min-h-11 flex-row items-center">
      <AppText role="heading" isBold className="flex-1 py-2">
        {title}
      </AppText>
      {action && (
        <Button
          variant="text"
          isCompact
          className="-mr-3"
          accessibilityLabel={i18n.t('actions.named', {
            action: action.label,
            title,
          })}
          {...action}
        />
      )}
    </View>
    {children}
  </View>
);

/** A heading on the page, above a card or a group of rows. */
export const GroupHeading = ({title}: {title: string}): ReactElement => (
  <AppText
    role="heading"
    variant="label"
    color="secondary"
    isBold
    className="px-1">
    {title}
  </AppText>
);
