import {zodResolver} from '@hookform/resolvers/zod';
import {createErrorMap} from '@potli/common';
import {useEffect, useEffectEvent} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import {getLocale} from '../i18n/i18n';

interface FormOptions {
  /** Unedited fields follow `defaultValues`, so saving does not undo another phone's change. */
  followsDefaults?: boolean;
  onEdit?(): void;
}

interface ZodForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  /** Returns the submitted `values` whose fields the user edited. */
  pickEditedValues(values: Output & object): Partial<Output>;
  /** Sets fields as if the user had edited them. */
  changeValues(values: Partial<Input>): void;
}

/** A form that validates a field once it has been touched, and submits the schema's output. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  {followsDefaults = false, onEdit}: FormOptions = {},
): ZodForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, {error: createErrorMap(getLocale())}),
    defaultValues,
    mode: 'onTouched',
    ...(followsDefaults && {
      values: defaultValues as Input,
      resetOptions: {keepDirtyValues: true},
    }),
  });
  const {watch} = form;
  const handleEdit = useEffectEvent(() => onEdit?.());
  useEffect(() => watch(() => handleEdit()).unsubscribe, [watch]);
  const {dirtyFields} = form.formState;
  return {
    ...form,
    changeValues(values) {
      for (const [name, value] of Object.entries(values)) {
        form.setValue(name as Path<Input>, value, {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    },
    pickEditedValues: values =>
      Object.fromEntries(
        Object.entries(values).filter(([name]) => name in dirtyFields),
      ) as Partial<Output>,
  };
}
