import {formatPhone} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {RowCard, SectionCard} from '../../components/Card';
import {SegmentedControl} from '../../components/ChoiceControls';
import {IconCircle} from '../../components/Icon';
import {LanguagePicker} from '../../components/LanguagePicker';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {joinDetails} from '../../presentation/formatters';
import type {ThemePreference} from '../../services/deviceServices';
import {useAppPin} from '../../state/appLock';
import {usePreferences} from '../../state/preferences';
import {useMe, useParentOverview, useUser} from '../../state/session';
import {NotificationSettingsCard} from './NotificationSettingsCard';
import {SignOutRow} from './SignOutRows';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

const ParentsRow = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id} = useUser();
  const {parents, parentInvite} = useParentOverview();
  const inviteText = parentInvite ? t('invite.waiting') : t('parents.invite');
  return (
    <ListRow
      leading={<IconCircle icon="account-multiple" />}
      title={t('parents.other')}
      subtitle={
        parents.find(parent => parent.id !== id)?.displayName ?? inviteText
      }
      onPress={() => navigation.navigate('Parents')}
    />
  );
};

const SettingsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {phone} = useMe();
  const user = useUser();
  const {hasPin} = useAppPin();
  const [{theme}, updatePreferences] = usePreferences();
  const isParent = user.role === 'parent';
  return (
    <Screen>
      <RowCard>
        <ListRow
          leading={<Avatar user={user} />}
          title={user.name}
          subtitle={joinDetails(
            user.displayName !== user.name && user.displayName,
            t('settings.born', user),
          )}
          onPress={
            isParent ? () => navigation.navigate('ProfileForm', {}) : undefined
          }
        />
        <ListRow
          leading={<IconCircle icon="phone" />}
          title={t('signIn.phone')}
          subtitle={phone ? formatPhone(phone) : t('phoneChange.add')}
          onPress={() => navigation.navigate('PhoneForm')}
        />
        {isParent && <ParentsRow />}
        {isParent && (
          <ListRow
            leading={<IconCircle icon="wallet" />}
            title={t('titles.Wallet')}
            subtitle={t('wallet.settingsDetail')}
            onPress={() => navigation.navigate('Wallet')}
          />
        )}
      </RowCard>
      <SectionCard title={t('settings.language')}>
        <LanguagePicker />
      </SectionCard>
      <SectionCard title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          choices={THEMES.map(value => ({value, label: t(`themes.${value}`)}))}
          value={theme}
          onChange={value => updatePreferences({theme: value})}
        />
      </SectionCard>
      <NotificationSettingsCard />
      <RowCard>
        <ListRow
          leading={<IconCircle icon="lock" />}
          title={t('titles.AppPin')}
          subtitle={hasPin ? t('actions.on') : t('actions.off')}
          onPress={() => navigation.navigate('AppPin')}
        />
        <ListRow
          leading={<IconCircle icon="cellphone" />}
          title={t('titles.Devices')}
          onPress={() => navigation.navigate('Devices', {})}
        />
        <ListRow
          leading={<IconCircle icon="help-circle" />}
          title={t('titles.Help')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          leading={<IconCircle icon="shield-lock" />}
          title={t('titles.Privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          leading={<IconCircle icon="message-text" />}
          title={t('feedback.open')}
          onPress={() => navigation.navigate('Feedback')}
        />
      </RowCard>
      <RowCard>
        <SignOutRow />
        {isParent && (
          <ListRow
            leading={<IconCircle icon="delete" color="negative" />}
            title={t('deletion.own')}
            onPress={() => navigation.navigate('DeleteAccount', {})}
          />
        )}
      </RowCard>
    </Screen>
  );
};

export default SettingsScreen;
