import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {RowCard, SectionCard} from '../../components/Card';
import {SegmentedControl} from '../../components/ChoiceControls';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import type {ThemePreference} from '../../services/deviceServices';
import {useAppPin} from '../../state/appLock';
import {usePreferences} from '../../state/preferences';
import {useMe, useUser} from '../../state/session';
import {NotificationSettingsCard} from './NotificationSettingsCard';
import {OtherSessionsRow, SignOutRow} from './SignOutRows';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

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
          subtitle={t('settings.profile', {phone, dob: user.dob})}
          onPress={
            isParent ? () => navigation.navigate('ProfileForm', {}) : undefined
          }
        />
      </RowCard>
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
          leading={<IconCircle icon="help-circle" />}
          title={t('titles.Help')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          leading={<IconCircle icon="message-text" />}
          title={t('feedback.open')}
          onPress={() => navigation.navigate('Feedback')}
        />
      </RowCard>
      <RowCard>
        <SignOutRow />
        {isParent && <OtherSessionsRow />}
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
