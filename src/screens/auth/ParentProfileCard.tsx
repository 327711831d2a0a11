import {displayNameSchema, nameSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Card} from '../../components/Card';
import {DisplayNameField} from '../../components/DisplayNameField';
import {DobField} from '../../components/DobField';
import {TextField} from '../../components/TextField';
import {createDobSchema} from '../../forms/dobSchema';

export const parentFormSchema = z.object({
  name: nameSchema,
  displayName: displayNameSchema,
  dob: createDobSchema('parent'),
});
export const EMPTY_PARENT_FORM = {name: '', displayName: '', dob: ''};

/** The fields of `parentFormSchema`, for the enclosing `FormProvider`. */
export const ParentProfileCard = ({
  autoFocus,
}: {
  autoFocus?: boolean;
}): ReactElement => {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<typeof EMPTY_PARENT_FORM>();
  return (
    <Card>
      <TextField
        control={control}
        name="name"
        label={t('fields.yourName')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus={autoFocus}
        onNext={() => setFocus('displayName')}
      />
      <DisplayNameField
        control={control}
        name="displayName"
        memberRole="parent"
        onNext={() => setFocus('dob')}
      />
      <DobField control={control} name="dob" />
    </Card>
  );
};
