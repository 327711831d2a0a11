import {
  formatPhone,
  otpRequestSchema,
  type ParentOverview,
  type User,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {PhoneField} from '../../components/CodeFields';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {FormScreen} from '../../components/FormScreen';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/WriteButton';
import {useSession} from '../../context/SessionContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {joinDetails} from '../../presentation/formatters';
import {familyApi} from '../../services/api/families';
import {inviteApi} from '../../services/api/invites';
import {getServerTime} from '../../services/api/serverTime';
import {useParentOverview, useUser} from '../../state/session';
import {InviteCode} from './InviteCode';

const InviteParentForm = (): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const {control, handleSubmit} = useZodForm(
    otpRequestSchema,
    {phone: ''},
    {onEdit: write.clearError},
  );

  return (
    <FormScreen
      write={write}
      submitLabel={t('invite.create')}
      onSubmit={handleSubmit(({phone}) =>
        write.sendWrite(inviteApi.inviteParent(phone)),
      )}>
      <Card>
        <PhoneField
          control={control}
          name="phone"
          label={t('parents.phone')}
          hint={t('parents.phoneHint')}
          autoComplete="off"
          autoFocus
        />
      </Card>
      <Notice message={t('parents.termsForOwner')} />
    </FormScreen>
  );
};

const OpenInvite = ({
  invite,
}: {
  invite: NonNullable<ParentOverview['parentInvite']>;
}): ReactElement => {
  const {t} = useTranslation();
  const renewal = useWrite();
  const cancellation = useDisclosure();

  return (
    <Screen>
      {invite.expiresAt > getServerTime() ? (
        <InviteCode
          invite={invite}
          title={t('parents.inviteTitle', invite)}
          shareMessage={t('parents.shareText', invite)}
          instructions={t('parents.steps')}
        />
      ) : (
        <EmptyState
          icon="clock-alert"
          color="warning"
          title={t('invite.expired')}>
          <SubmitButton
            write={renewal}
            label={t('invite.renew')}
            onPress={() =>
              renewal.sendWrite(inviteApi.inviteParent(invite.phone))
            }
          />
        </EmptyState>
      )}
      <Button
        variant="text"
        label={t('invite.cancel')}
        onPress={cancellation.openSheet}
      />
      {cancellation.isOpen && (
        <ConfirmWriteSheet
          title={t('parents.cancelTitle', invite)}
          message={t('invite.cancelMessage')}
          confirmLabel={t('invite.cancelConfirm')}
          cancelLabel={t('invite.keep')}
          request={inviteApi.cancelParentInvite()}
          onClose={cancellation.closeSheet}
        />
      )}
    </Screen>
  );
};

const BothParents = ({otherParent}: {otherParent: User}): ReactElement => {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const user = useUser();
  const {parents, isOwner} = useParentOverview();
  const confirmation = useDisclosure();
  const secondParent = isOwner ? otherParent : user;
  const action = isOwner ? 'remove' : 'leave';

  return (
    <Screen>
      <RowCard>
        {parents.map(parent => (
          <ListRow
            key={parent.id}
            leading={<Avatar user={parent} />}
            title={parent.displayName}
            subtitle={joinDetails(
              parent.phone && formatPhone(parent.phone),
              parent.id !== secondParent.id && t('parents.owner'),
            )}
          />
        ))}
      </RowCard>
      <Notice
        message={
          isOwner
            ? t('parents.termsForOwner')
            : t('parents.termsForSecondParent')
        }
      />
      <Button
        variant="danger"
        label={t(`parents.${action}.action`, otherParent)}
        onPress={confirmation.openSheet}
      />
      {confirmation.isOpen && (
        <ConfirmWriteSheet
          title={t(`parents.${action}.title`, otherParent)}
          message={t(`parents.${action}.message`, otherParent)}
          confirmLabel={t(`parents.${action}.confirm`)}
          request={familyApi.removeParent(secondParent.id)}
          onSuccess={isOwner ? undefined : () => signOut()}
          onClose={confirmation.closeSheet}
        />
      )}
    </Screen>
  );
};

const ParentsScreen = (): ReactElement => {
  const {id} = useUser();
  const {parents, parentInvite} = useParentOverview();
  const otherParent = parents.find(parent => parent.id !== id);
  if (otherParent) {
    return <BothParents otherParent={otherParent} />;
  }
  return parentInvite ? (
    <OpenInvite invite={parentInvite} />
  ) : (
    <InviteParentForm />
  );
};

export default ParentsScreen;
