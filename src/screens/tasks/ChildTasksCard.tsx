import {formatRupees, type ChildOverview} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {SectionCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {describePause, describeTaskState} from '../../presentation/taskText';
import {getServerTime} from '../../services/api/serverTime';

const VISIBLE_TASK_COUNT = 3;

export const ChildTasksCard = ({
  overview,
}: {
  overview: ChildOverview;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {actionableTasks, submittedCount, pause} = overview.taskSummary;
  const params = {childUserId: overview.user.id};
  return (
    <SectionCard
      title={t('tabs.tasks')}
      action={{
        label: t('actions.manage'),
        onPress: () => navigation.navigate('TaskList', params),
      }}>
      {pause && <HintText className="pb-2">{describePause(pause)}</HintText>}
      {submittedCount > 0 && (
        <ListRow
          leading={<IconCircle icon="check-decagram" color="warning" />}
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
          leading={<IconCircle icon={task.icon} />}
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
