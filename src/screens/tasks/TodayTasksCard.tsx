import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {SectionCard} from '../../components/Card';
import {useStableRows} from '../../hooks/useStableRows';
import {getServerDate} from '../../services/api/serverTime';
import {useOwnOverview} from '../../state/session';
import {StableTaskRow} from './TaskRow';

const VISIBLE_TASK_COUNT = 3;

export const TodayTasksCard = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {actionableTasks, submittedCount} = useOwnOverview().taskSummary;
  const todayTasks = actionableTasks.filter(
    task => task.occurrenceDate <= getServerDate(),
  );
  const rows = useStableRows(todayTasks.slice(0, VISIBLE_TASK_COUNT));

  return (
    <SectionCard
      title={t('tasks.today')}
      action={{
        label: t('actions.seeAll'),
        onPress: () => navigation.navigate('ChildTabs', {screen: 'Tasks'}),
      }}>
      {rows.map(row => (
        <StableTaskRow key={row.id} {...row} />
      ))}
      {todayTasks.length === 0 && (
        <HintText>
          {submittedCount > 0
            ? t('tasks.allSubmitted', {submittedCount})
            : t('tasks.noneToday')}
        </HintText>
      )}
    </SectionCard>
  );
};
