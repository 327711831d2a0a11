import type {Outcome} from '@potli/common';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {describeOutcome, OUTCOME_STYLES} from '../presentation/outcomes';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Replaces the buttons of a row that has been handled. */
export const OutcomeLabel = ({
  outcome,
  label,
}: {
  outcome: Outcome | 'unknown';
  label?: string;
}): ReactElement => {
  const {icon, color} = OUTCOME_STYLES[outcome];
  return (
    <View className="min-h-11 max-w-[45%] flex-row items-center gap-1">
      <Icon name={icon} color={color} size={18} />
      <AppText variant="label" color={color} isBold className="shrink">
        {label ?? describeOutcome(outcome)}
      </AppText>
    </View>
  );
};
