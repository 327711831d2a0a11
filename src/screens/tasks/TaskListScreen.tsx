import {
  DEFAULT_DUE_TIME,
  formatRupees,
  type TaskDefinition,
  type TaskWeekRow,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {WeekGridContainer} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {SwipeCard, SwipeList} from '../../components/SwipeList';
import {useChildOverview, useQuery} from '../../hooks/useQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {joinDetails} from '../../presentation/formatters';
import {describeWeekdays} from '../../presentation/taskText';
import type {ScreenProps} from '../../routes/types';
import {getServerDate} from '../../services/api/serverTime';
import {taskApi} from '../../services/api/tasks';
import {DeleteTaskSheet} from './DeleteTaskSheet';
import {LateApprovalSheet} from './LateApprovalSheet';
import {PauseRow} from './PauseRow';
import {TaskWeekCard} from './TaskWeekCard';

const DefinitionCard = ({
  definition,
  onDelete,
}: {
  definition: TaskDefinition;
  onDelete(): void;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {childUserId, title, repeat, status} = definition;
  const schedule =
    repeat === 'daily'
      ? joinDetails(
          describeWeekdays(definition.weekdays),
          definition.dueTime !== DEFAULT_DUE_TIME &&
            t('tasks.dueBy', definition),
        )
      : t('tasks.dueOn', {
          date: definition.occurrenceDate,
          time: definition.dueTime,
        });
  return (
    <SwipeCard
      negativeAction={{label: t('actions.delete'), onActivate: onDelete}}>
      <ListRow
        leading={<IconCircle icon={definition.icon} />}
        title={title}
        subtitle={joinDetails(
          formatRupees(definition.rewardPaise),
          schedule,
          (repeat === 'once' ||
            definition.occurrenceDate === getServerDate()) &&
            status !== 'open' &&
            t(`taskStatuses.${status}`),
        )}
        control={
          <IconButton
            icon="delete-outline"
            color="secondary"
            label={t('tasks.deleteNamed', {title})}
            onPress={onDelete}
          />
        }
        onPress={() =>
          navigation.navigate('TaskForm', {childUserId, definition})
        }
      />
    </SwipeCard>
  );
};

const TaskListScreen = ({
  navigation,
  route,
}: ScreenProps<'TaskList'>): ReactElement => {
  const {childUserId} = route.params;
  const {t} = useTranslation();
  const result = useQuery(taskApi.listDefinitions(childUserId));
  const [definitionToDelete, setDefinitionToDelete] =
    useState<TaskDefinition>();
  const closeSheet = (): void => setDefinitionToDelete(undefined);
  const overview = useChildOverview(childUserId).data;
  const [taskToPay, setTaskToPay] = useState<TaskWeekRow['tasks'][number]>();
  useChildTitle('tasks');
  return (
    <>
      <SwipeList
        result={result}
        items={result.data?.items ?? []}
        renderCard={definition => (
          <DefinitionCard
            definition={definition}
            onDelete={() => setDefinitionToDelete(definition)}
          />
        )}
        listFooter={
          <View className="gap-3 pt-1.5">
            <WeekGridContainer>
              <TaskWeekCard
                childUserId={childUserId}
                onSelectTask={setTaskToPay}
              />
            </WeekGridContainer>
            {overview && (
              <PauseRow
                childUserId={childUserId}
                pause={overview.taskSummary.pause}
              />
            )}
          </View>
        }
        emptyState={
          <EmptyState
            isIllustrated
            icon="clipboard-check"
            title={t('tasks.noneSet')}
            message={t('tasks.noneSetMessage')}
          />
        }
        footer={
          <Button
            icon="plus"
            label={t('titles.TaskForm')}
            onPress={() => navigation.navigate('TaskForm', {childUserId})}
          />
        }
      />
      {taskToPay && (
        <LateApprovalSheet
          task={taskToPay}
          onClose={() => setTaskToPay(undefined)}
        />
      )}
      {definitionToDelete && (
        <DeleteTaskSheet definition={definitionToDelete} onClose={closeSheet} />
      )}
    </>
  );
};

export default TaskListScreen;
