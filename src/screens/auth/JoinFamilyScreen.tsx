import {inviteRedemptionSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {InviteCodeField} from '../../components/CodeFields';
import {FormScreen} from '../../components/FormScreen';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {inviteApi} from '../../services/api/invites';
import {FormIntro} from './FormIntro';

const JoinFamilyScreen = (): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const {control, handleSubmit} = useZodForm(
    inviteRedemptionSchema,
    {
      code: '',
    },
    {onEdit: write.clearError},
  );
  const submitForm = handleSubmit(({code}) =>
    write.sendWrite(inviteApi.redeemInvite(code)),
  );
  return (
    <FormScreen
      write={write}
      submitLabel={t('family.join')}
      onSubmit={submitForm}>
      <FormIntro
        title={t('family.joinTitle')}
        message={t('family.joinMessage')}
      />
      <Card>
        <InviteCodeField
          control={control}
          name="code"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </FormScreen>
  );
};

export default JoinFamilyScreen;
