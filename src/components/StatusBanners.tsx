import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useWriteDescriber} from '../hooks/useWriteDescriber';
import {formatInstant, joinDetails} from '../presentation/formatters';
import type {PendingWrite} from '../services/storedFormats';
import {useIsOffline} from '../state/connection';
import {useTrackedWrites} from '../state/pendingWrites';
import {useMeFetchedAtMs} from '../state/session';
import {useStaleFetchTime} from '../state/staleness';
import type {IconName} from '../theme/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const Banner = ({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}): ReactElement => {
  useAnnouncement(message);
  return (
    <View
      role="status"
      className="flex-row items-center gap-2 bg-warning-tint px-4 py-2">
      <Icon name={icon} color="warning" size={18} />
      <AppText variant="subtitle" className="flex-1">
        {message}
      </AppText>
    </View>
  );
};

const PendingWriteBanner = ({write}: {write: PendingWrite}): ReactElement => {
  const describeWrite = useWriteDescriber();
  return <Banner icon="timer-sand" message={describeWrite(write, 'pending')} />;
};

/** Says, at the top of every screen, that its data is not current or that a money write is pending. */
export const StatusBanners = ({
  fetchedAtMs,
}: {
  fetchedAtMs?: number;
}): ReactElement => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const meFetchedAtMs = useMeFetchedAtMs();
  const staleFetchTime = useStaleFetchTime();
  const pendingWrites = useTrackedWrites().filter(
    write => write.phase === 'pending' && !write.outcome,
  );
  const updatedAtMs = staleFetchTime ?? fetchedAtMs ?? meFetchedAtMs;
  const lastUpdated =
    updatedAtMs !== undefined &&
    t('offline.lastUpdated', {instant: formatInstant(new Date(updatedAtMs))});

  return (
    <>
      {isOffline && (
        <Banner
          icon="cloud-off-outline"
          message={joinDetails(t('offline.title'), lastUpdated)}
        />
      )}
      {!isOffline && staleFetchTime !== undefined && (
        <Banner
          icon="cloud-sync-outline"
          message={joinDetails(t('offline.stale'), lastUpdated)}
        />
      )}
      {pendingWrites.map(write => (
        <PendingWriteBanner key={write.key} write={write} />
      ))}
    </>
  );
};
