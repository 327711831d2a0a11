import type {ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {AppText} from './AppText';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export const ChipGroup = <Value,>({
  label,
  choices,
  value,
  onChange,
  isScrollable = false,
  chipClassName = '',
}: Props<Value> & {
  isScrollable?: boolean;
  chipClassName?: string;
}): ReactElement => {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${isScrollable ? '' : 'flex-wrap'}`}>
      {choices.map((choice, index) => {
        const isSelected = choice.value === value;
        return (
          <Pressable
            key={index}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            className={`min-h-11 min-w-14 items-center justify-center rounded-full border px-3 active:opacity-60 ${chipClassName} ${isSelected ? 'border-primary bg-primary' : 'border-border bg-card'}`}>
            <AppText
              variant="label"
              color={isSelected ? 'inverse' : 'foreground'}>
              {choice.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0">
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};

export const SegmentedControl = <Value,>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement => (
  <View
    role="radiogroup"
    aria-label={label}
    className="flex-row rounded-full border border-border bg-card">
    {choices.map((choice, index) => {
      const isSelected = choice.value === value;
      return (
        <Pressable
          key={index}
          role="radio"
          aria-checked={isSelected}
          className={`min-h-11 flex-1 justify-center rounded-full px-1 active:opacity-60 ${isSelected ? 'bg-primary' : 'bg-card'}`}
          onPress={() => isSelected || onChange(choice.value)}>
          <AppText
            variant="label"
            color={isSelected ? 'inverse' : 'secondary'}
            isBold
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-center">
            {choice.label}
          </AppText>
        </Pressable>
      );
    })}
  </View>
);
