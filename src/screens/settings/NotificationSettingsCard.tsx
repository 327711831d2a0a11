import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {SectionCard} from '../../components/Card';
import {SwitchRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {WriteNotice} from '../../components/WriteButton';
import {useServices} from '../../context/ServicesContext';
import {useAlertPermission} from '../../hooks/useAlertPermission';
import {useChoiceWrite} from '../../hooks/useChoiceWrite';
import {useQuery} from '../../hooks/useQuery';
import {familyApi} from '../../services/api/families';
import {notificationApi} from '../../services/api/notifications';
import {alertGroupSchema} from '../../services/storedFormats';
import {usePreferences} from '../../state/preferences';
import {useMe, useUser} from '../../state/session';

const PermissionNotice = (): ReactElement | null => {
  const {t} = useTranslation();
  const {notifications, reportError} = useServices();
  const {isGranted, requestPermission} = useAlertPermission();
  const [isDenied, setIsDenied] = useState(false);
  const [, updatePreferences] = usePreferences();
  if (isGranted !== false) {
    return null;
  }

  async function enableAlerts(): Promise<void> {
    setIsDenied(!(await requestPermission()));
    updatePreferences({hasAnsweredAlertPrompt: true});
  }
  return (
    <Notice icon="bell-off" message={t('alerts.off')}>
      {isDenied ? (
        <Button
          isCompact
          label={t('alerts.openSettings')}
          onPress={() => notifications.openSettings().catch(reportError)}
        />
      ) : (
        <Button
          isCompact
          label={t('alerts.turnOn')}
          onPress={() => enableAlerts().catch(reportError)}
        />
      )}
    </Notice>
  );
};

const SmsSwitch = (): ReactElement => {
  const {t} = useTranslation();
  const {parentOverview, childOverview} = useMe();
  const {refetchData} = useQuery(familyApi.getMe());
  const write = useChoiceWrite(
    (parentOverview ?? childOverview)?.isSmsEnabled,
    notificationApi.setSmsEnabled,
    refetchData,
  );
  return (
    <>
      <SwitchRow
        title={t('alerts.sms')}
        subtitle={t(
          childOverview ? 'alerts.smsDetail_child' : 'alerts.smsDetail',
        )}
        value={write.value === true}
        onChange={write.selectValue}
      />
      <WriteNotice write={write} />
    </>
  );
};

export const NotificationSettingsCard = (): ReactElement => {
  const {t} = useTranslation();
  const {phone} = useUser();
  const [{mutedAlertGroups}, updatePreferences] = usePreferences();
  return (
    <SectionCard title={t('alerts.title')}>
      <PermissionNotice />
      {alertGroupSchema.options.map(group => (
        <SwitchRow
          key={group}
          title={t(`alertGroups.${group}`)}
          value={!mutedAlertGroups.includes(group)}
          onChange={isEnabled =>
            updatePreferences({
              mutedAlertGroups: isEnabled
                ? mutedAlertGroups.filter(muted => muted !== group)
                : [...mutedAlertGroups, group],
            })
          }
        />
      ))}
      {phone !== null && <SmsSwitch />}
    </SectionCard>
  );
};
