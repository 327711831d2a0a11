import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {getErrorMessage} from '../presentation/errorMessages';
import {PIN_LENGTH} from '../state/appLock';
import {AppText} from './AppText';
import {IconButton} from './Button';
import {FieldError} from './TextField';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface Props {
  prompt: string;
  errorMessage?: string;
  onComplete(pin: string): Promise<void>;
}

export const PinPad = ({
  prompt,
  errorMessage,
  onComplete,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const [digits, setDigits] = useState('');
  const {isBusy, error, runAction} = useAsyncAction();

  function appendDigit(digit: string): void {
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length === PIN_LENGTH) {
      void runAction(() => onComplete(pin).finally(() => setDigits('')));
    }
  }

  const renderKey = (digit: string): ReactElement => (
    <Pressable
      key={digit}
      role="button"
      disabled={isBusy}
      onPress={() => appendDigit(digit)}
      className="h-14 w-20 items-center justify-center rounded-full border border-border bg-card active:opacity-50">
      <AppText variant="headline">{digit}</AppText>
    </Pressable>
  );

  return (
    <View className="items-center gap-2">
      <AppText variant="heading" className="text-center">
        {prompt}
      </AppText>
      <View
        accessible
        aria-label={t('pin.progress', {digitCount: digits.length})}
        className="flex-row gap-4 py-2">
        {Array.from({length: PIN_LENGTH}, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 border-link ${index < digits.length ? 'bg-link' : 'bg-card'}`}
          />
        ))}
      </View>
      <View className="min-h-5">
        <FieldError message={error ? getErrorMessage(error) : errorMessage} />
      </View>
      {KEY_ROWS.map(row => (
        <View key={row[0]} className="flex-row gap-3">
          {row.map(renderKey)}
        </View>
      ))}
      <View className="flex-row items-center gap-3">
        <View className="w-20" />
        {renderKey('0')}
        <View className="w-20 items-center">
          <IconButton
            icon="backspace-outline"
            color="secondary"
            label={t('pin.delete')}
            isDisabled={isBusy}
            onPress={() => setDigits(digits.slice(0, -1))}
          />
        </View>
      </View>
    </View>
  );
};
