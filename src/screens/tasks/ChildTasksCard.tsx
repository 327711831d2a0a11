import {formatRupees, type ChildOverview} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {SectionCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {describeTaskState} from '../../presentation/taskText';
import {getServerTime} from '../../services/api/serverTime';

const VISIBLE_TASK_COUNT = 3;

export const ChildTasksCard = ({
  overview,
}: {
  overview: ChildOverview;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {actionableTasks, submittedCount} = overview.taskSummary;
  const params = {childUserId: overview.user.id};
  return (
    <SectionCard
      title={t('tabs.tasks')}
      action={{
        label: t('actions.manage'),
        onPress: () => navigation.navigate('TaskList', params),
      }}>
      {submittedCount > 0 && (
        <ListRow
          title={t('tasks.awaitingParent', {submittedCount})}
          onPress={() =>
            navigation.navigate(
              'ParentTabs',
              {screen: 'Approvals'},
              {pop: true},
            )
          }
        />
      )}
      {actionableTasks.slice(0, VISIBLE_TASK_COUNT).map(task => (
        <ListRow
          key={task.id}
          title={task.title}
          subtitle={describeTaskState(task, getServerTime())}
          trailing={<AppText isBold>{formatRupees(task.rewardPaise)}</AppText>}
          onPress={() => navigation.navigate('TaskList', params)}
        />
      ))}
      <Button
        variant="secondary"
        isCompact
        className="mt-1"
        icon="plus"
        label={t('titles.TaskForm')}
        onPress={() => navigation.navigate('TaskForm', params)}
      />
    </SectionCard>
  );
};
