import {
  metalOrderSchema,
  suggestPurchasePaise,
  type MetalPrice,
  type TradeSide,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/ChoiceControls';
import {Notice} from '../../components/Notice';
import {TextField} from '../../components/TextField';
import type {OrderForm} from './useOrderForm';

const PRESETS_PAISE = [50_00, 100_00, 200_00, 500_00];

const RoundingSuggestion = ({
  form,
  quote,
}: {
  form: OrderForm;
  quote: MetalPrice;
}): ReactElement | null => {
  const {t} = useTranslation();
  const {order} = form;
  const amountPaise =
    order?.side === 'buy' && order.sizeUnit === 'paise'
      ? suggestPurchasePaise(order.size, quote.buyPerGramPaise)
      : null;
  return amountPaise === null ? null : (
    <Notice icon="lightbulb-on" message={t('metal.rounding')}>
      <Button
        variant="text"
        isCompact
        className="-my-2"
        label={t('metal.useAmount', {amountPaise})}
        onPress={() => form.setSize('paise', amountPaise)}
      />
    </Notice>
  );
};

interface Props {
  form: OrderForm;
  side: TradeSide;
  quote: MetalPrice;
  heldMilligrams: number;
}

export const OrderFields = ({
  form,
  side,
  quote,
  heldMilligrams,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const fieldProps = {
    control: form.control,
    name: 'sizeText',
    isLarge: true,
  } as const;
  return (
    <Card>
      <SegmentedControl
        label={t('metal.mode')}
        choices={metalOrderSchema.shape.sizeUnit.options.map(value => ({
          value,
          label: t(`sizeUnits.${value}`),
        }))}
        value={form.sizeUnit}
        onChange={form.setSize}
      />
      {form.sizeUnit === 'paise' ? (
        <AmountField
          {...fieldProps}
          label={t('fields.amount')}
          presetsPaise={side === 'buy' ? PRESETS_PAISE : []}
        />
      ) : (
        <TextField
          {...fieldProps}
          label={t('metal.weight')}
          keyboardType="decimal-pad"
          placeholder="0.000"
        />
      )}
      <RoundingSuggestion form={form} quote={quote} />
      {side === 'sell' && (
        <Button
          variant="secondary"
          isCompact
          label={t('metal.sellAll', {heldMilligrams})}
          onPress={() => form.setSize('milligrams', heldMilligrams)}
        />
      )}
    </Card>
  );
};
