import {multiplyAndDivide} from '@potli/common';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useColors, type ColorRole} from '../theme/theme';

export const ProgressBar = ({
  percent,
  label,
  color = 'primary',
}: {
  percent: number;
  label: string;
  color?: ColorRole;
}): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(percent)}
    className="h-3 overflow-hidden rounded-full bg-border">
    <View
      className="h-3 rounded-full"
      style={{width: `${percent}%`, backgroundColor: useColors()[color]}}
    />
  </View>
);

function getCapColor(percent: number): ColorRole {
  if (percent < 70) {
    return 'positive';
  }
  return percent < 90 ? 'warning-fill' : 'negative';
}

/** Spending against a cap or a planned amount. */
export const CapProgressBar = ({
  spentPaise,
  capPaise,
  label,
}: {
  spentPaise: number;
  capPaise: number;
  label: string;
}): ReactElement => {
  const percent = Math.min(
    multiplyAndDivide(
      Math.max(spentPaise, 0),
      100,
      Math.max(capPaise, 1),
      'down',
    ),
    100,
  );
  return (
    <ProgressBar percent={percent} color={getCapColor(percent)} label={label} />
  );
};
