import {displayNameSchema, nameSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Card} from '../../components/Card';
import {DisplayNameField} from '../../components/DisplayNameField';
import {DobField} from '../../components/DobField';
import {FormScreen} from '../../components/FormScreen';
import {TextField} from '../../components/TextField';
import {createDobSchema} from '../../forms/dobSchema';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {familyApi} from '../../services/api/families';
import {FormIntro} from './FormIntro';

const formSchema = z.object({
  name: nameSchema,
  displayName: displayNameSchema,
  dob: createDobSchema('parent'),
});

const CreateFamilyScreen = (): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const {control, handleSubmit} = useZodForm(formSchema, {
    name: '',
    displayName: '',
    dob: '',
  });
  return (
    <FormScreen
      write={write}
      submitLabel={t('family.create')}
      onSubmit={handleSubmit(profile =>
        write.sendWrite(familyApi.createFamily(profile)),
      )}>
      <FormIntro
        title={t('family.createTitle')}
        message={t('family.createMessage')}
      />
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('fields.yourName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <DisplayNameField
          control={control}
          name="displayName"
          memberRole="parent"
        />
        <DobField control={control} name="dob" />
      </Card>
    </FormScreen>
  );
};

export default CreateFamilyScreen;
