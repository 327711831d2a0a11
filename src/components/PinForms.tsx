import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_PIN_ATTEMPT_COUNT, useAppPin} from '../state/appLock';
import {PinPad} from './PinPad';

export const VerifyPinForm = ({
  onVerified,
}: {
  onVerified?(): void;
}): ReactElement => {
  const {t} = useTranslation();
  const {verifyPin, remainingAttemptCount} = useAppPin();

  async function checkPin(pin: string): Promise<void> {
    if (await verifyPin(pin)) {
      onVerified?.();
    }
  }
  const errorMessage = t('pin.wrong', {count: remainingAttemptCount});
  return (
    <PinPad
      prompt={t('pin.enter')}
      errorMessage={
        remainingAttemptCount < MAX_PIN_ATTEMPT_COUNT ? errorMessage : undefined
      }
      onComplete={checkPin}
    />
  );
};

export const CreatePinForm = ({
  onCreated,
}: {
  onCreated(): void;
}): ReactElement => {
  const {t} = useTranslation();
  const {savePin} = useAppPin();
  const [firstEntry, setFirstEntry] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);

  async function handleEntry(pin: string): Promise<void> {
    if (pin === firstEntry) {
      await savePin(pin);
      onCreated();
      return;
    }
    setHasMismatch(firstEntry !== undefined);
    setFirstEntry(firstEntry === undefined ? pin : undefined);
  }
  return (
    <PinPad
      prompt={firstEntry ? t('pin.repeat') : t('pin.choose')}
      errorMessage={hasMismatch ? t('pin.mismatch') : undefined}
      onComplete={handleEntry}
    />
  );
};
