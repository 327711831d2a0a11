import {
  calculateTrade,
  createErrorMap,
  describeRefusal,
  formatGramDigits,
  getHoldingRefusal,
  getTradeSizeRefusal,
  gramsTextSchema,
  metalOrderSchema,
  type Metal,
  type MetalOrder,
  type MetalPrice,
  type Refusal,
  type TradeSide,
} from '@potli/common';
import {useController, type UseFormReturn} from 'react-hook-form';
import * as z from 'zod';
import {amountTextSchema, getAmountText} from '../../forms/amountText';
import {useZodForm} from '../../hooks/useZodForm';
import {getLocale} from '../../i18n/i18n';

const SIZE_SCHEMAS = {
  paise: amountTextSchema,
  milligrams: gramsTextSchema,
};

interface OrderValues {
  sizeUnit: MetalOrder['sizeUnit'];
  sizeText: string;
}

interface OrderContext {
  metal: Metal;
  side: TradeSide;
  quote: MetalPrice;
  heldMilligrams: number;
}

export interface OrderForm extends UseFormReturn<
  OrderValues,
  unknown,
  MetalOrder
> {
  /** The order that the fields describe, while they are valid. */
  order: MetalOrder | undefined;
  sizeUnit: MetalOrder['sizeUnit'];
  setSize(sizeUnit: MetalOrder['sizeUnit'], size?: number): void;
}

function getSizeText(
  sizeUnit: MetalOrder['sizeUnit'],
  size: number | undefined,
): string {
  return sizeUnit === 'milligrams' && size
    ? formatGramDigits(size)
    : getAmountText(size);
}

function createOrderSchema(
  orderContext: OrderContext,
): z.ZodType<MetalOrder, OrderValues> {
  return z
    .object({sizeUnit: metalOrderSchema.shape.sizeUnit, sizeText: z.string()})
    .transform(({sizeUnit, sizeText}, context) => {
      const size = SIZE_SCHEMAS[sizeUnit].safeParse(sizeText, {
        error: createErrorMap(getLocale()),
      });
      const order = {
        metal: orderContext.metal,
        side: orderContext.side,
        sizeUnit,
        size: size.data ?? 0,
      };
      const refusal = getOrderRefusal(order, orderContext);
      const message =
        size.error?.issues[0]?.message ??
        (refusal && describeRefusal(getLocale(), refusal));
      if (message) {
        context.addIssue({code: 'custom', path: ['sizeText'], message});
      }
      return order;
    });
}

export function useOrderForm(
  orderContext: OrderContext,
  request: MetalOrder | undefined,
  onEdit: () => void,
): OrderForm {
  const schema = createOrderSchema(orderContext);
  const initialUnit = request?.sizeUnit ?? 'paise';
  const form = useZodForm(
    schema,
    {
      sizeUnit: initialUnit,
      sizeText: getSizeText(initialUnit, request?.size),
    },
    {onEdit},
  );
  return {
    ...form,
    order: schema.safeParse(form.watch()).data,
    sizeUnit: useController({control: form.control, name: 'sizeUnit'}).field
      .value,
    setSize: (sizeUnit, size) =>
      form.reset({sizeUnit, sizeText: getSizeText(sizeUnit, size)}),
  };
}

function getOrderRefusal(
  order: MetalOrder,
  {quote, heldMilligrams}: OrderContext,
): Refusal | null {
  const amounts = calculateTrade(order, quote, heldMilligrams);
  return (
    getHoldingRefusal(order, amounts, heldMilligrams) ??
    getTradeSizeRefusal(order.side, amounts, quote, heldMilligrams)
  );
}
