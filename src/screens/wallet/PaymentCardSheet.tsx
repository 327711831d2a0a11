import {
  paymentCardSchema,
  removeSeparators,
  type NewTopup,
  type PaymentMethod,
} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {ChipGroup} from '../../components/ChoiceControls';
import {SwitchRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {SubmitButton} from '../../components/WriteButton';
import {formatCardNumber, maskExpiry} from '../../forms/inputMasks';
import type {WriteStatus} from '../../hooks/useAsyncAction';
import {useScreenProtection} from '../../hooks/useScreenProtection';
import {useZodForm} from '../../hooks/useZodForm';
import {i18n} from '../../i18n/i18n';
import {getServerDate} from '../../services/api/serverTime';
import {CvvField, describeCard} from './CardFields';

const expiryTextSchema = z.string().transform((text, context) => {
  const [, month, year] =
    /^(0?[1-9]|1[0-2])\/?(?:20)?(\d{2})$/.exec(removeSeparators(text)) ?? [];
  if (!month) {
    context.addIssue(i18n.t('paymentCard.expiryInvalid'));
  } else if (
    `20${year}-${month.padStart(2, '0')}` < getServerDate().slice(0, 7)
  ) {
    context.addIssue(i18n.t('paymentCard.expired'));
  }
  return {expiryMonth: Number(month), expiryYear: 2000 + Number(year)};
});

const savedCardSchema = paymentCardSchema
  .pick({cvv: true})
  .extend({number: z.string(), expiry: z.string()})
  .transform(({cvv}): PaymentSource => ({cvv}));
const newCardSchema = paymentCardSchema
  .pick({number: true, cvv: true})
  .extend({expiry: expiryTextSchema})
  .transform(({expiry, ...card}): PaymentSource => ({
    card: {...card, ...expiry},
  }));

export type PaymentSource = Omit<NewTopup, 'amountPaise'>;

interface Props {
  amountPaise: number;
  methods: PaymentMethod[];
  write: WriteStatus;
  onPay(source: PaymentSource): void;
  onClose(): void;
}

/** The card's details live in this form only, and go when the sheet closes. */
export const PaymentCardSheet = ({
  amountPaise,
  methods,
  write,
  onPay,
  onClose,
}: Props): ReactElement | null => {
  const isProtected = useScreenProtection();
  const {t} = useTranslation();
  const [paymentMethodId, setPaymentMethodId] = useState(methods[0]?.id);
  const [shouldSaveCard, setShouldSaveCard] = useState(false);
  const {control, handleSubmit, setFocus} = useZodForm(
    paymentMethodId ? savedCardSchema : newCardSchema,
    {number: '', expiry: '', cvv: ''},
  );
  const submitForm = handleSubmit(source =>
    onPay({
      ...source,
      ...(paymentMethodId ? {paymentMethodId} : {shouldSaveCard}),
    }),
  );
  // An Android Modal copies the window's FLAG_SECURE only when it is created.
  if (!isProtected) {
    return null;
  }

  return (
    <Sheet
      title={t('paymentCard.title')}
      footer={
        <SubmitButton
          write={write}
          icon="lock"
          label={t('paymentCard.pay', {amountPaise})}
          onPress={submitForm}
        />
      }
      onClose={onClose}>
      {methods.length > 0 && (
        <ChipGroup
          label={t('savedCards.title')}
          choices={[
            ...methods.map(method => ({
              value: method.id,
              label: describeCard(method),
            })),
            {value: undefined, label: t('savedCards.other')},
          ]}
          value={paymentMethodId}
          onChange={setPaymentMethodId}
        />
      )}
      {paymentMethodId ? (
        <CvvField control={control} name="cvv" autoFocus />
      ) : (
        <>
          <TextField
            control={control}
            name="number"
            label={t('paymentCard.number')}
            keyboardType="number-pad"
            autoComplete="cc-number"
            maskText={formatCardNumber}
            onNext={() => setFocus('expiry')}
          />
          <View className="flex-row gap-3">
            <View className="flex-1">
              <TextField
                control={control}
                name="expiry"
                label={t('paymentCard.expiry')}
                placeholder={t('paymentCard.expiryFormat')}
                keyboardType="number-pad"
                autoComplete="cc-exp"
                maskText={maskExpiry}
                onNext={() => setFocus('cvv')}
              />
            </View>
            <View className="flex-1">
              <CvvField control={control} name="cvv" />
            </View>
          </View>
          <SwitchRow
            title={t('savedCards.save')}
            subtitle={t('paymentCard.privacy')}
            value={shouldSaveCard}
            onChange={setShouldSaveCard}
          />
        </>
      )}
    </Sheet>
  );
};
