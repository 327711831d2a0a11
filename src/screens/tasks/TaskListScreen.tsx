import {formatRupees, type TaskDefinition} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {SwipeCard, SwipeList} from '../../components/SwipeList';
import {useQuery} from '../../hooks/useQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {joinDetails} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {taskApi} from '../../services/api/tasks';
import {DeleteTaskSheet} from './DeleteTaskSheet';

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
      ? t('tasks.dailyBy', definition)
      : t('tasks.dueOn', {
          date: definition.occurrenceDate,
          time: definition.dueTime,
        });
  return (
    <SwipeCard
      negativeAction={{label: t('actions.delete'), onActivate: onDelete}}>
      <ListRow
        leading={
          <IconCircle icon={repeat === 'daily' ? 'repeat' : 'clipboard-text'} />
        }
        title={title}
        subtitle={joinDetails(
          formatRupees(definition.rewardPaise),
          schedule,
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
      {definitionToDelete && (
        <DeleteTaskSheet definition={definitionToDelete} onClose={closeSheet} />
      )}
    </>
  );
};

export default TaskListScreen;
