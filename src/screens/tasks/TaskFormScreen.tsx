import {
  ALL_WEEKDAYS,
  DEFAULT_DUE_TIME,
  getEarliestDueDate,
  getNextOccurrenceDate,
  rupeesTextSchema,
  taskFieldsSchema,
  taskIconSchema,
  type TaskDefinition,
} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {AmountField} from '../../components/AmountField';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {ToggleChips} from '../../components/ChoiceControls';
import {DatePickerRow} from '../../components/DatePickerRow';
import {DiscardGuard} from '../../components/DiscardGuard';
import {IconPicker} from '../../components/IconPicker';
import {SwitchRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PickerRow} from '../../components/PickerRow';
import {Screen} from '../../components/Screen';
import {FieldGroup, TextField} from '../../components/TextField';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {getAmountText, getTypedPaise} from '../../forms/amountText';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {getServerDate, getServerTime} from '../../services/api/serverTime';
import {taskApi} from '../../services/api/tasks';
import {useChildren} from '../../state/session';
import {useSetToast} from '../../state/toast';
import {DeleteTaskSheet} from './DeleteTaskSheet';
import {DueTimeRow} from './DueTimeRow';
import {RepeatPicker} from './RepeatPicker';
import {TaskSuggestions} from './TaskSuggestions';

const formSchema = taskFieldsSchema.required().extend({
  rewardPaise: rupeesTextSchema.pipe(taskFieldsSchema.shape.rewardPaise),
  isLowerRewardConfirmed: z.boolean(),
});

function buildDefaultValues(
  definition: TaskDefinition | undefined,
): z.input<typeof formSchema> {
  return {
    title: definition?.title ?? '',
    icon: definition?.icon ?? 'clipboard-text',
    rewardPaise: getAmountText(definition?.rewardPaise),
    repeat: definition?.repeat === 'daily' ? 'daily' : 'once',
    weekdays: definition?.weekdays ?? ALL_WEEKDAYS,
    dueTime: definition?.dueTime ?? DEFAULT_DUE_TIME,
    occurrenceDate:
      definition?.repeat === 'once'
        ? definition.occurrenceDate
        : getServerDate(),
    isLowerRewardConfirmed: false,
  };
}

const TaskFormScreen = ({
  navigation,
  route,
}: ScreenProps<'TaskForm'>): ReactElement => {
  const {childUserId, definition} = route.params;
  const {t} = useTranslation();
  const setToast = useSetToast();
  const write = useWrite();
  const deletion = useDisclosure();
  const siblings = useChildren().filter(({user}) => user.id !== childUserId);
  const [siblingUserIds, setSiblingUserIds] = useState<string[]>([]);
  const {
    control,
    handleSubmit,
    changeValues,
    reset,
    setFocus,
    watch,
    formState,
    pickEditedValues,
  } = useZodForm(formSchema, buildDefaultValues(definition), {
    onEdit: write.clearError,
  });
  useChildTitle(definition ? 'editTask' : 'newTask');

  const values = watch();
  const rewardPaise = getTypedPaise(values.rewardPaise);
  const rejectedRewardPaise = definition?.rejectedRewardPaise ?? 0;
  const today = getServerDate();
  const firstDate = getNextOccurrenceDate(
    {weekdays: values.weekdays, pause: null},
    getEarliestDueDate(values.dueTime, getServerTime()),
  );

  function saveTask(
    task: z.output<typeof formSchema>,
    onSaved: () => void,
  ): Promise<void> {
    const editedValues = pickEditedValues(task);
    // The date on screen applies when a task becomes one-time, even if it was not edited.
    const change = editedValues.repeat
      ? {...editedValues, occurrenceDate: task.occurrenceDate}
      : editedValues;
    return write.sendWrite(
      definition
        ? taskApi.updateDefinition(definition.id, change)
        : taskApi.createTask({...task, childUserId, siblingUserIds}),
      onSaved,
    );
  }

  const saveTaskAndReset = handleSubmit(task =>
    saveTask(task, () => {
      setToast({id: task.title, title: t('tasks.saved', task)});
      reset();
    }),
  );

  const footer = (
    <>
      <WriteNotice write={write} />
      <View className="flex-row gap-2">
        {!definition && (
          <Button
            variant="secondary"
            className="flex-1"
            isCompact
            isDisabled={write.isBusy}
            label={t('tasks.saveAndAdd')}
            onPress={saveTaskAndReset}
          />
        )}
        <WriteButton
          write={write}
          className="flex-1"
          label={t('tasks.save')}
          onPress={handleSubmit(task => saveTask(task, navigation.goBack))}
        />
      </View>
    </>
  );

  return (
    <Screen footer={footer}>
      {!definition && (
        <TaskSuggestions
          title={values.title}
          onSelect={({title, icon, repeat, weekdays, ...suggestion}) =>
            changeValues({
              title,
              icon,
              repeat,
              weekdays,
              rewardPaise: getAmountText(suggestion.rewardPaise),
            })
          }
        />
      )}
      {definition?.repeat === 'daily' && definition.status === 'submitted' && (
        <Notice message={t('tasks.editNotice')} />
      )}
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('tasks.title')}
          onNext={() => setFocus('rewardPaise')}
        />
        <AmountField
          control={control}
          name="rewardPaise"
          label={t('tasks.reward')}
          hint={t('tasks.rewardHint')}
        />
        {rewardPaise > 0 && rewardPaise < rejectedRewardPaise && (
          <SwitchRow
            title={t('tasks.lowerRejected', {rewardPaise})}
            subtitle={t('tasks.lowerRejectedDetail', {rejectedRewardPaise})}
            value={values.isLowerRewardConfirmed}
            onChange={isLowerRewardConfirmed =>
              changeValues({isLowerRewardConfirmed})
            }
          />
        )}
        {!definition && siblings.length > 0 && (
          <FieldGroup label={t('tasks.alsoFor')}>
            <ToggleChips
              choices={siblings.map(({user}) => ({
                value: user.id,
                label: user.displayName,
              }))}
              values={siblingUserIds}
              onChange={setSiblingUserIds}
            />
          </FieldGroup>
        )}
      </Card>
      <RepeatPicker
        repeat={values.repeat}
        weekdays={values.weekdays}
        onChange={(repeat, weekdays) => changeValues({repeat, weekdays})}
      />
      <RowCard>
        {values.repeat === 'once' && (
          <DatePickerRow
            label={t('tasks.dueDate')}
            value={values.occurrenceDate}
            onChange={occurrenceDate => changeValues({occurrenceDate})}
          />
        )}
        <DueTimeRow
          value={values.dueTime}
          onChange={dueTime => changeValues({dueTime})}
        />
        <PickerRow
          icon={values.icon}
          label={t('savings.icon')}
          valueText={t(`icons.${values.icon}`)}
          renderPicker={closeSheet => (
            <IconPicker
              label={t('tasks.iconHint')}
              icons={taskIconSchema.options}
              value={values.icon}
              onChange={icon => {
                changeValues({icon});
                closeSheet();
              }}
            />
          )}
        />
      </RowCard>
      {!definition && values.repeat === 'daily' && firstDate > today && (
        <Notice message={t('tasks.firstDay', {firstDate})} />
      )}
      {definition && (
        <Button
          variant="danger"
          icon="delete-outline"
          label={t('tasks.delete')}
          onPress={deletion.openSheet}
        />
      )}
      {definition && deletion.isOpen && (
        <DeleteTaskSheet
          definition={definition}
          onDeleted={navigation.goBack}
          onClose={deletion.closeSheet}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={formState.isDirty && !deletion.isOpen}
        write={write}
      />
    </Screen>
  );
};

export default TaskFormScreen;
