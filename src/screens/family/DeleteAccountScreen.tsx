import {StackActions, useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, GroupHeading, RowCard} from '../../components/Card';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {useSession} from '../../context/SessionContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import type {ScreenProps} from '../../routes/types';
import {familyApi} from '../../services/api/families';
import {useCachedQuery} from '../../state/queries';
import {useParentOverview, useUser} from '../../state/session';
import {useSetToast} from '../../state/toast';
import {DeletionStepRow} from './DeletionStepRow';

/** Deletes a child's account or, without `child`, the parent's own. */
const DeleteAccountScreen = ({
  navigation,
  route,
}: ScreenProps<'DeleteAccount'>): ReactElement => {
  const {child} = route.params;
  const {t} = useTranslation();
  const {signOut} = useSession();
  const setToast = useSetToast();
  const {id} = useUser();
  const remainingParent = useParentOverview().parents.find(
    parent => parent.id !== id,
  );
  const confirmation = useDisclosure();
  useScreenTitle(child && t('childTitles.deletion', child));
  const result = useCachedQuery(
    familyApi.checkDeletion(child?.id),
    useIsFocused() && !confirmation.isOpen,
  );
  if (!result.data) {
    return <PlaceholderScreen result={result} />;
  }

  const {blockers, steps, openRequestCount} = result.data;

  function leaveScreen(): void {
    if (child) {
      setToast({id: child.id, title: t('deletion.childDeleted', child)});
      const isClosingFamily =
        navigation.getState().routes.at(-2)?.name === 'DeleteAccount';
      navigation.dispatch(
        isClosingFamily ? StackActions.pop() : StackActions.popToTop(),
      );
    } else {
      void signOut('accountDeleted');
    }
  }

  return (
    <Screen
      result={result}
      footer={
        <Button
          variant="danger"
          label={child ? t('deletion.child', child) : t('deletion.own')}
          isDisabled={blockers.length > 0}
          onPress={confirmation.openSheet}
        />
      }>
      <Card>
        <AppText>{t('deletion.explained')}</AppText>
        {!child && remainingParent && (
          <AppText>{t('deletion.otherParentRemains', remainingParent)}</AppText>
        )}
      </Card>
      {blockers.length > 0 && <GroupHeading title={t('deletion.blockers')} />}
      {steps.length > 0 && (
        <RowCard>
          {steps.map((step, index) => (
            <DeletionStepRow key={index} step={step} childUserId={child?.id} />
          ))}
        </RowCard>
      )}
      {confirmation.isOpen && (
        <ConfirmWriteSheet
          title={
            child ? t('deletion.childTitle', child) : t('deletion.ownTitle')
          }
          message={t('deletion.final')}
          confirmLabel={t('deletion.confirm')}
          request={familyApi.deleteMember(child?.id)}
          onSuccess={leaveScreen}
          onClose={confirmation.closeSheet}>
          {openRequestCount > 0 && (
            <Notice
              tone="warning"
              message={t('deletion.openRequests', {count: openRequestCount})}
            />
          )}
        </ConfirmWriteSheet>
      )}
    </Screen>
  );
};

export default DeleteAccountScreen;
