import {
  calculateTrade,
  findLargestPurchasePaise,
  getLargestPaymentPaise,
  getMetalValuePaise,
  metalOrderSchema,
  suggestPurchasePaise,
  type ChildSummary,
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

/** `canChange` adds a button with an amount that loses nothing to rounding. */
export const RoundingNotice = ({
  form,
  quote,
  canChange,
}: {
  form: OrderForm;
  quote: MetalPrice;
  canChange: boolean;
}): ReactElement | null => {
  const {t} = useTranslation();
  const {order} = form;
  const amountPaise =
    order?.side === 'buy' && order.sizeUnit === 'paise'
      ? suggestPurchasePaise(order.size, quote.buyPerGramPaise)
      : null;
  if (!order || amountPaise === null) {
    return null;
  }

  const {milligrams} = calculateTrade(order, quote, 0);
  const message = t('metal.rounding', {
    amountPaise: order.size,
    valuePaise: getMetalValuePaise(milligrams, quote.buyPerGramPaise),
  });
  return (
    <Notice icon="lightbulb-on" message={message}>
      {canChange && (
        <Button
          variant="text"
          isCompact
          className="-my-2"
          label={t('metal.useAmount', {amountPaise})}
          onPress={() => form.setSize('paise', amountPaise)}
        />
      )}
    </Notice>
  );
};

interface Props {
  form: OrderForm;
  side: TradeSide;
  quote: MetalPrice;
  heldMilligrams: number;
  /** The child whose limits apply to a purchase. */
  payingChild: ChildSummary | undefined;
}

/** For a child, the largest amount that their limits allow replaces the presets above it. */
function listPresets(
  quote: MetalPrice,
  payingChild: ChildSummary | undefined,
): number[] {
  if (!payingChild) {
    return PRESETS_PAISE;
  }
  const largestPaise = findLargestPurchasePaise(
    getLargestPaymentPaise(payingChild),
    quote.buyPerGramPaise,
  );
  return largestPaise === null
    ? []
    : PRESETS_PAISE.map(presetPaise => Math.min(presetPaise, largestPaise));
}

export const OrderFields = ({
  form,
  side,
  quote,
  heldMilligrams,
  payingChild,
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
          presetsPaise={side === 'buy' ? listPresets(quote, payingChild) : []}
        />
      ) : (
        <TextField
          {...fieldProps}
          label={t('metal.weight')}
          keyboardType="decimal-pad"
          placeholder="0.000"
        />
      )}
      <RoundingNotice form={form} quote={quote} canChange />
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
