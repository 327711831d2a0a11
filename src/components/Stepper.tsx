import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Button, IconButton} from './Button';

interface Props {
  text: string;
  decreaseLabel: string;
  increaseLabel: string;
  /** Arrows suit a period; the default is minus and plus. */
  hasArrows?: boolean;
  canDecrease?: boolean;
  canIncrease?: boolean;
  onStep(direction: 1 | -1): void;
  /** Makes `text` a button. */
  onPressText?(): void;
}

export const Stepper = ({
  text,
  decreaseLabel,
  increaseLabel,
  hasArrows = false,
  canDecrease = true,
  canIncrease = true,
  onStep,
  onPressText,
}: Props): ReactElement => (
  <View className="flex-row items-center justify-between">
    <IconButton
      icon={hasArrows ? 'chevron-left' : 'minus-circle-outline'}
      label={decreaseLabel}
      isDisabled={!canDecrease}
      onPress={() => onStep(-1)}
    />
    {onPressText ? (
      <Button
        variant="text"
        className="shrink"
        icon="calendar"
        label={text}
        onPress={onPressText}
      />
    ) : (
      <AppText
        isBold
        accessibilityLiveRegion="polite"
        className="min-w-11 shrink text-center">
        {text}
      </AppText>
    )}
    <IconButton
      icon={hasArrows ? 'chevron-right' : 'plus-circle-outline'}
      label={increaseLabel}
      isDisabled={!canIncrease}
      onPress={() => onStep(1)}
    />
  </View>
);
