import {dateTextSchema, displayNameSchema, nameSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DisplayNameField} from '../../components/DisplayNameField';
import {DobField} from '../../components/DobField';
import {FormScreen} from '../../components/FormScreen';
import {TextField} from '../../components/TextField';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {formatDate} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {familyApi} from '../../services/api/families';
import {useOptionalChild, useUser} from '../../state/session';
import * as z from 'zod';

// The server checks the age, because a child who has turned 18 keeps the account.
const formSchema = z.object({
  name: nameSchema,
  displayName: displayNameSchema,
  dob: dateTextSchema,
});

/** Corrects the parent's own details, or a child's. */
const ProfileFormScreen = ({
  navigation,
  route,
}: ScreenProps<'ProfileForm'>): ReactElement => {
  const {childUserId} = route.params;
  const {t} = useTranslation();
  const parent = useUser();
  const user = useOptionalChild(childUserId)?.user ?? parent;
  const write = useWrite();
  useChildTitle('profile');
  const {control, handleSubmit, setFocus, formState, pickEditedValues} =
    useZodForm(
      formSchema,
      {
        name: user.name,
        displayName: user.displayName === user.name ? '' : user.displayName,
        dob: formatDate(user.dob, 'DD/MM/YYYY'),
      },
      {onEdit: write.clearError},
    );
  const submitForm = handleSubmit(profile =>
    write.sendWrite(
      familyApi.updateProfile(pickEditedValues(profile), childUserId),
      () => navigation.goBack(),
    ),
  );
  return (
    <FormScreen
      write={write}
      submitLabel={t('actions.save')}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitForm}>
      <Card>
        <TextField
          control={control}
          name="name"
          label={childUserId ? t('fields.childName') : t('fields.yourName')}
          autoCapitalize="words"
          onNext={() => setFocus('displayName')}
        />
        <DisplayNameField
          control={control}
          name="displayName"
          memberRole={user.role}
          onNext={() => setFocus('dob')}
        />
        <DobField control={control} name="dob" />
      </Card>
    </FormScreen>
  );
};

export default ProfileFormScreen;
