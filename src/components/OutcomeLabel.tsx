import type {ItemOutcome} from '@potli/common';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {describeOutcome, OUTCOME_STYLES} from '../presentation/outcomes';
import {useUser} from '../state/session';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Replaces the buttons of a row that has been handled. It names who handled it, unless the user did. */
export const OutcomeLabel = ({
  outcome,
  actorName = null,
}: {
  outcome: ItemOutcome['outcome'];
  actorName?: string | null;
}): ReactElement => {
  const {icon, color} = OUTCOME_STYLES[outcome];
  const isOwnAction = actorName === useUser().displayName;
  return (
    <View className="min-h-11 max-w-40 flex-row items-center gap-1">
      <Icon name={icon} color={color} size={18} />
      <AppText
        variant="label"
        color={color}
        isBold
        numberOfLines={2}
        className="shrink">
        {describeOutcome({outcome, actorName: isOwnAction ? null : actorName})}
      </AppText>
    </View>
  );
};
