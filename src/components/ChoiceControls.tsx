import type {ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {AppText} from './AppText';

export interface Choice<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  className?: string;
  onPress(): void;
}

const Chip = ({
  role,
  label,
  isSelected,
  isDisabled = false,
  className = '',
  onPress,
}: ChipProps): ReactElement => (
  <Pressable
    role={role}
    aria-checked={isSelected}
    disabled={isDisabled}
    onPress={onPress}
    className={`min-h-11 min-w-14 max-w-full items-center justify-center rounded-3xl border px-3 py-1 active:opacity-60 ${className} ${isSelected ? 'border-primary bg-primary' : 'border-border bg-card'} ${isDisabled ? 'opacity-30' : ''}`}>
    <AppText variant="label" color={isSelected ? 'inverse' : 'foreground'}>
      {label}
    </AppText>
  </Pressable>
);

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
      {choices.map((choice, index) => (
        <Chip
          key={index}
          role="radio"
          label={choice.label}
          isSelected={choice.value === value}
          isDisabled={choice.isDisabled}
          className={chipClassName}
          onPress={() => onChange(choice.value)}
        />
      ))}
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
            maxFontSizeMultiplier={1.3}
            className="text-center">
            {choice.label}
          </AppText>
        </Pressable>
      );
    })}
  </View>
);

/** Chips of which any number can be selected. */
export const ToggleChips = <Value,>({
  choices,
  values,
  onChange,
  chipClassName,
}: {
  chipClassName?: string;
  choices: Choice<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
}): ReactElement => (
  <View className="flex-row flex-wrap gap-2">
    {choices.map(({value, label}, index) => (
      <Chip
        key={index}
        role="checkbox"
        label={label}
        isSelected={values.includes(value)}
        className={chipClassName}
        onPress={() =>
          onChange(
            values.includes(value)
              ? values.filter(other => other !== value)
              : [...values, value],
          )
        }
      />
    ))}
  </View>
);
