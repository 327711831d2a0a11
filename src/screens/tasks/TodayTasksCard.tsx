import {isDatePaused, type TaskSummary} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {SectionCard} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {useStableRows} from '../../hooks/useStableRows';
import {describePause} from '../../presentation/taskText';
import {getServerDate} from '../../services/api/serverTime';
import {useOwnOverview} from '../../state/session';
import {StableTaskRow} from './TaskRow';
import {isDayComplete, listTodayTasks} from './useTaskCelebration';

const VISIBLE_TASK_COUNT = 3;

const EmptyDayNotice = ({summary}: {summary: TaskSummary}): ReactElement => {
  const {t} = useTranslation();
  const {pause, submittedCount} = summary;
  if (isDayComplete(summary)) {
    return (
      <Notice
        tone="positive"
        icon="party-popper"
        message={
          submittedCount > 0
            ? t('tasks.allSubmitted', {submittedCount})
            : t('tasks.allDone')
        }
      />
    );
  }
  return pause && isDatePaused(pause, getServerDate()) ? (
    <Notice tone="warning" icon="beach" message={describePause(pause)} />
  ) : (
    <HintText>{t('tasks.noneToday')}</HintText>
  );
};

export const TodayTasksCard = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {taskSummary} = useOwnOverview();
  const todayTasks = listTodayTasks(taskSummary);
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
      {todayTasks.length === 0 && <EmptyDayNotice summary={taskSummary} />}
    </SectionCard>
  );
};
