import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/FormScreen';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {familyApi} from '../../services/api/families';
import {FormIntro} from './FormIntro';
import {
  EMPTY_PARENT_FORM,
  parentFormSchema,
  ParentProfileCard,
} from './ParentProfileCard';

const CreateFamilyScreen = (): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const form = useZodForm(parentFormSchema, EMPTY_PARENT_FORM);

  return (
    <FormScreen
      write={write}
      submitLabel={t('family.create')}
      onSubmit={form.handleSubmit(profile =>
        write.sendWrite(familyApi.createFamily(profile)),
      )}>
      <FormIntro
        title={t('family.createTitle')}
        message={t('family.createMessage')}
      />
      <FormProvider {...form}>
        <ParentProfileCard autoFocus />
      </FormProvider>
    </FormScreen>
  );
};

export default CreateFamilyScreen;
