import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Text, TextInput, View} from 'react-native';
import {useColors} from '../theme/theme';
import {useIsNarrow} from '../theme/useIsNarrow';
import {AmountPresets} from './AmountField';
import {AppText, HintText} from './AppText';
import {Card} from './Card';
import {FieldError, type FieldProps} from './TextField';

const RUPEE_SIGN = '₹';

interface Props<Values extends FieldValues, Output>
  extends
    PropsWithChildren,
    Pick<
      FieldProps<Values, Output>,
      'control' | 'name' | 'hint' | 'liveError'
    > {
  /** An avatar or an icon. */
  image: ReactNode;
  title: string;
  presetsPaise: number[];
}

/** The other party and a large amount, centred. `children` are further fields. */
export const AmountCard = <Values extends FieldValues, Output>({
  control,
  name,
  image,
  title,
  hint,
  liveError,
  presetsPaise,
  children,
}: Props<Values, Output>): ReactElement => {
  const {t} = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const {field, fieldState} = useController({control, name});
  const errorMessage = fieldState.error?.message ?? liveError;
  return (
    <Card>
      <View className="items-center gap-1">
        {!isNarrow && image}
        <AppText variant="heading" className="text-center">
          {title}
        </AppText>
        {hint ? <HintText className="text-center">{hint}</HintText> : null}
        <View className="max-w-full flex-row items-center pl-8">
          <AppText aria-hidden variant="balance" color="secondary">
            {RUPEE_SIGN}
          </AppText>
          <View className="h-16 shrink justify-center">
            {/* An invisible copy gives the input the width of its text, and room for the next digit. */}
            <Text
              aria-hidden
              allowFontScaling={false}
              numberOfLines={1}
              className="pl-1 pr-8 text-input-xl font-bold opacity-0">{`${field.value || 0}`}</Text>
            <TextInput
              ref={field.ref}
              aria-label={t('fields.amount')}
              accessibilityHint={errorMessage}
              autoFocus
              keyboardType="decimal-pad"
              placeholder="0"
              placeholderTextColor={colors.field}
              allowFontScaling={false}
              value={field.value}
              onChangeText={field.onChange}
              className="absolute h-full w-full py-0 pl-1 text-input-xl font-bold text-foreground"
            />
          </View>
        </View>
        <FieldError message={errorMessage} />
      </View>
      <AmountPresets
        presetsPaise={presetsPaise}
        text={field.value}
        onChangeText={field.onChange}
      />
      {children}
    </Card>
  );
};
