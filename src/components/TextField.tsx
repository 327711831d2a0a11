import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useColors} from '../theme/theme';
import {AppText} from './AppText';

export interface FieldProps<
  Values extends FieldValues,
  Output,
> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** An error that follows live data. The field's own error comes first. */
  liveError?: string;
  prefix?: string;
  isLarge?: boolean;
  maskText?(text: string): string;
  /** Makes the return key move to the next field. */
  onNext?(): void;
}

export const FieldError = ({
  message,
}: {
  message: string | undefined;
}): ReactElement | null => {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="subtitle" color="negative">
      {message}
    </AppText>
  ) : null;
};

export const FieldGroup = ({
  label,
  children,
}: PropsWithChildren<{label: string}>): ReactElement => (
  <View className="gap-1.5">
    <AppText variant="label" isBold>
      {label}
    </AppText>
    {children}
  </View>
);

export const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  liveError,
  prefix,
  isLarge = false,
  maskText,
  onNext,
  ...inputProps
}: FieldProps<Values, Output>): ReactElement => {
  const colors = useColors();
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = fieldState.error?.message ?? liveError;
  const validBorderClassName = isFocused ? 'border-link' : 'border-field';
  return (
    <FieldGroup label={label}>
      <View
        className={`flex-row items-center gap-1 rounded-card border bg-card px-3 ${errorMessage ? 'border-negative' : validBorderClassName}`}>
        {prefix ? (
          <AppText
            aria-hidden
            variant={isLarge ? 'balance' : 'body'}
            color="secondary">
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          value={field.value}
          onChangeText={text =>
            field.onChange(maskText ? maskText(text) : text)
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            // A field that was left empty is reported only on submitting.
            if (field.value !== '') {
              field.onBlur();
            }
          }}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={isLarge ? 1.25 : 2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-2.5 text-foreground ${isLarge ? 'text-input-lg font-bold' : 'text-input'} ${inputProps.multiline ? 'min-h-32' : 'min-h-12'}`}
          {...(onNext && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: onNext,
          })}
          {...inputProps}
        />
      </View>
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="subtitle" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </FieldGroup>
  );
};
