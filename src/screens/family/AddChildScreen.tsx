import {newInviteSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, RowCard} from '../../components/Card';
import {DisplayNameField} from '../../components/DisplayNameField';
import {DobField} from '../../components/DobField';
import {FormScreen} from '../../components/FormScreen';
import {SwitchRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {FieldError, TextField} from '../../components/TextField';
import {createDobSchema} from '../../forms/dobSchema';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {inviteApi} from '../../services/api/invites';

const formSchema = newInviteSchema
  .required()
  .extend({childDob: createDobSchema('child')});

const AddChildScreen = ({
  navigation,
}: ScreenProps<'AddChild'>): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const {control, handleSubmit, setFocus, formState} = useZodForm(formSchema, {
    childName: '',
    childDisplayName: '',
    childDob: '',
    hasConsent: false,
  });
  const consent = useController({control, name: 'hasConsent'});
  const submitForm = handleSubmit(values =>
    write.sendWrite(inviteApi.createInvite(values), invite =>
      navigation.replace('Invite', {inviteId: invite.id}),
    ),
  );
  return (
    <FormScreen
      write={write}
      submitLabel={t('invite.create')}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitForm}>
      <Card>
        <TextField
          control={control}
          name="childName"
          label={t('fields.childName')}
          autoCapitalize="words"
          autoComplete="off"
          autoFocus
          onNext={() => setFocus('childDisplayName')}
        />
        <DisplayNameField
          control={control}
          name="childDisplayName"
          memberRole="child"
          onNext={() => setFocus('childDob')}
        />
        <DobField control={control} name="childDob" hint={t('invite.ages')} />
      </Card>

      <RowCard>
        <SwitchRow
          title={t('invite.consent')}
          subtitle={t('invite.consentDetail')}
          value={consent.field.value}
          onChange={consent.field.onChange}
        />
        <FieldError message={consent.fieldState.error?.message} />
      </RowCard>
      <Notice icon="cellphone" message={t('invite.ownNumber')} />
    </FormScreen>
  );
};

export default AddChildScreen;
