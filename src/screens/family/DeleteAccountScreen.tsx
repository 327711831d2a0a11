import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, GroupHeading} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {ConfirmSheet} from '../../components/Sheet';
import {useSession} from '../../context/SessionContext';
import {useQuery} from '../../hooks/useQuery';
import {useWrite} from '../../hooks/useWrite';
import {getFirstName} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {familyApi} from '../../services/api/families';
import {useChildren} from '../../state/session';

/** Deletes a child's account or, without `childUserId`, the parent's own. */
const DeleteAccountScreen = ({
  navigation,
  route,
}: ScreenProps<'DeleteAccount'>): ReactElement => {
  const {childUserId} = route.params;
  const {t} = useTranslation();
  const {signOut} = useSession();
  const child = useChildren().find(({user}) => user.id === childUserId);
  const result = useQuery(familyApi.checkDeletion(childUserId));
  const write = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!result.data) {
    return <PlaceholderScreen result={result} />;
  }

  const {blockers} = result.data;
  const label = child
    ? t('deletion.child', {name: getFirstName(child.user.name)})
    : t('deletion.own');
  return (
    <Screen
      result={result}
      footer={
        <Button
          variant="danger"
          label={label}
          isDisabled={blockers.length > 0}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <Card>
        <AppText>{t('deletion.explained')}</AppText>
      </Card>
      {blockers.length > 0 && <GroupHeading title={t('deletion.blockers')} />}
      {blockers.map(blocker => (
        <Notice key={blocker} tone="warning" message={blocker} />
      ))}
      {child && blockers.length > 0 && (
        <Button
          variant="secondary"
          label={t('deletion.openChild', {name: getFirstName(child.user.name)})}
          onPress={() =>
            navigation.popTo('ChildDetail', {childUserId: child.user.id})
          }
        />
      )}
      {!child && blockers.length > 0 && (
        <Button
          variant="secondary"
          label={t('deletion.help')}
          onPress={() => navigation.navigate('Feedback')}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={
            child
              ? t('deletion.childTitle', child.user)
              : t('deletion.ownTitle')
          }
          message={t('deletion.final')}
          confirmLabel={t('deletion.confirm')}
          write={write}
          onConfirm={() =>
            write.sendWrite(familyApi.deleteMember(childUserId), () =>
              child ? navigation.popToTop() : signOut(),
            )
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};

export default DeleteAccountScreen;
