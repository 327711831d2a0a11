import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/ChoiceControls';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {PagedList} from '../../components/PagedList';
import {SummaryColumns} from '../../components/SummaryColumns';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useStableRows} from '../../hooks/useStableRows';
import {describePause} from '../../presentation/taskText';
import {taskApi} from '../../services/api/tasks';
import {useOwnOverview} from '../../state/session';
import {SaveRewardPrompt} from '../savings/SaveRewardPrompt';
import {StableTaskRow} from './TaskRow';
import {TaskWeekCard} from './TaskWeekCard';

const GROUPS = ['actionable', 'submitted', 'approved'] as const;

const TasksScreen = (): ReactElement => {
  const {t} = useTranslation();
  const {user, taskSummary} = useOwnOverview();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('actionable');
  const pagedResult = usePagedQuery(taskApi.listTasks(group));
  // The overview already holds the actionable tasks, in deadline order.
  const actionableRows = useStableRows(taskSummary.actionableTasks);
  const rows =
    group === 'actionable'
      ? actionableRows
      : pagedResult.data?.map(item => ({id: item.id, item, isRemoved: false}));
  const counts = {
    actionable: taskSummary.actionableTasks.length,
    submitted: taskSummary.submittedCount,
    approved: 0,
  };
  const choices = GROUPS.map(value => ({
    value,
    label: t(`taskGroups.${value}.label`, {
      context: counts[value] > 0 ? 'counted' : undefined,
      replace: {taskCount: counts[value]},
    }),
  }));
  const header = (
    <>
      <Card>
        <SummaryColumns
          columns={[
            {
              label: t('tasks.weekEarned'),
              amountPaise: taskSummary.weekEarnedPaise,
              color: 'positive',
            },
            {
              label: t('tasks.unearned'),
              amountPaise: taskSummary.unearnedPaise,
              color: 'link',
            },
          ]}
        />
      </Card>
      <SaveRewardPrompt />
      {taskSummary.pause && (
        <Notice
          tone="warning"
          icon="beach"
          message={describePause(taskSummary.pause)}
        />
      )}
      <SegmentedControl
        label={t('tabs.tasks')}
        choices={choices}
        value={group}
        onChange={setGroup}
      />
    </>
  );
  return (
    <PagedList
      result={{...pagedResult, data: rows}}
      header={header}
      listFooter={
        group === 'actionable' && <TaskWeekCard childUserId={user.id} />
      }
      renderRow={row => <StableTaskRow {...row} />}
      emptyState={
        <EmptyState
          isIllustrated
          icon="clipboard-check"
          title={t(`taskGroups.${group}.emptyTitle`)}
          message={t(`taskGroups.${group}.emptyMessage`)}
        />
      }
    />
  );
};

export default TasksScreen;
