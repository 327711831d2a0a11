import {inviteCodeSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {InviteCodeField} from '../../components/CodeFields';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {inviteApi} from '../../services/api/invites';
import {
  EMPTY_PARENT_FORM,
  parentFormSchema,
  ParentProfileCard,
} from './ParentProfileCard';

const formSchema = parentFormSchema.extend({code: inviteCodeSchema});

const JoinAsParentScreen = (): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const form = useZodForm(
    formSchema,
    {...EMPTY_PARENT_FORM, code: ''},
    {onEdit: write.clearError},
  );

  return (
    <FormScreen
      write={write}
      submitLabel={t('family.join')}
      onSubmit={form.handleSubmit(redemption =>
        write.sendWrite(inviteApi.redeemParentInvite(redemption)),
      )}>
      <Card>
        <InviteCodeField
          control={form.control}
          name="code"
          hint={t('parents.codeHint')}
          onNext={() => form.setFocus('name')}
        />
      </Card>
      <FormProvider {...form}>
        <ParentProfileCard />
      </FormProvider>
      <Notice message={t('parents.termsForSecondParent')} />
    </FormScreen>
  );
};

export default JoinAsParentScreen;
