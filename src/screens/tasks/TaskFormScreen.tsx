import {
  DEFAULT_DUE_TIME,
  getFirstOccurrenceDate,
  newTaskSchema,
  rupeesTextSchema,
  taskRepeatSchema,
} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {Button} from '../../components/Button';
import {Card, GroupHeading, RowCard} from '../../components/Card';
import {ChipGroup, SegmentedControl} from '../../components/ChoiceControls';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {TextField} from '../../components/TextField';
import {getAmountText} from '../../forms/amountText';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {getServerDate, getServerTime} from '../../services/api/serverTime';
import {taskApi} from '../../services/api/tasks';
import {DeleteTaskSheet} from './DeleteTaskSheet';
import {DueDatePicker, DueTimePicker} from './DuePickers';

const SUGGESTIONS = [
  {name: 'bed', rewardPaise: 5_00, repeat: 'daily'},
  {name: 'reading', rewardPaise: 10_00, repeat: 'daily'},
  {name: 'plants', rewardPaise: 5_00, repeat: 'daily'},
  {name: 'dinner', rewardPaise: 20_00, repeat: 'once'},
  {name: 'cupboard', rewardPaise: 50_00, repeat: 'once'},
] as const;

type Suggestion = (typeof SUGGESTIONS)[number];

const formSchema = newTaskSchema.required().extend({
  rewardPaise: rupeesTextSchema.pipe(newTaskSchema.shape.rewardPaise),
});

const TaskFormScreen = ({
  navigation,
  route,
}: ScreenProps<'TaskForm'>): ReactElement => {
  const {childUserId, definition} = route.params;
  const {t} = useTranslation();
  const write = useWrite();
  const [isDeleting, setIsDeleting] = useState(false);
  const {control, handleSubmit, setValue, watch, formState, pickEditedValues} =
    useZodForm(
      formSchema,
      {
        childUserId,
        title: definition?.title ?? '',
        rewardPaise: getAmountText(definition?.rewardPaise),
        repeat: taskRepeatSchema.safeParse(definition?.repeat).data ?? 'once',
        dueTime: definition?.dueTime ?? DEFAULT_DUE_TIME,
        occurrenceDate: definition?.occurrenceDate ?? getServerDate(),
      },
      {onEdit: write.clearError},
    );
  const repeat = useController({control, name: 'repeat'}).field;
  const dueDate = useController({control, name: 'occurrenceDate'}).field;
  const dueTime = useController({control, name: 'dueTime'}).field;
  useChildTitle(definition ? 'editTask' : 'newTask');

  const suggestionChoices = SUGGESTIONS.map(value => ({
    value,
    label: t(`taskSuggestions.${value.name}`),
  }));
  function applySuggestion(suggestion: Suggestion): void {
    setValue('title', t(`taskSuggestions.${suggestion.name}`), {
      shouldValidate: true,
    });
    setValue('rewardPaise', getAmountText(suggestion.rewardPaise), {
      shouldValidate: true,
    });
    repeat.onChange(suggestion.repeat);
  }
  const submitForm = handleSubmit(task =>
    write.sendWrite(
      definition
        ? taskApi.updateDefinition(definition.id, pickEditedValues(task))
        : taskApi.createTask(task),
      () => navigation.goBack(),
    ),
  );

  return (
    <FormScreen
      write={write}
      submitLabel={t('tasks.save')}
      hasUnsavedChanges={formState.isDirty && !isDeleting}
      onSubmit={submitForm}>
      {!definition && <GroupHeading title={t('tasks.suggestions')} />}
      {!definition && (
        <ChipGroup
          isScrollable
          label={t('tasks.suggestions')}
          choices={suggestionChoices}
          value={
            suggestionChoices.find(({label}) => label === watch('title'))?.value
          }
          onChange={applySuggestion}
        />
      )}
      {definition?.repeat === 'daily' && definition.status !== 'open' && (
        <Notice message={t('tasks.editNotice')} />
      )}
      <Card>
        <TextField control={control} name="title" label={t('tasks.title')} />
        <AmountField
          control={control}
          name="rewardPaise"
          label={t('tasks.reward')}
          hint={t('tasks.rewardHint')}
        />
      </Card>
      <SegmentedControl
        label={t('tasks.repeat')}
        choices={taskRepeatSchema.options.map(value => ({
          value,
          label: t(`taskRepeats.${value}`),
        }))}
        value={repeat.value}
        onChange={repeat.onChange}
      />
      <RowCard>
        {repeat.value === 'once' && (
          <DueDatePicker value={dueDate.value} onChange={dueDate.onChange} />
        )}
        <DueTimePicker value={dueTime.value} onChange={dueTime.onChange} />
      </RowCard>
      {!definition &&
        repeat.value === 'daily' &&
        getFirstOccurrenceDate(dueTime.value, getServerTime()) >
          getServerDate() && <Notice message={t('tasks.lateStart')} />}
      {definition && (
        <Button
          variant="danger"
          icon="delete-outline"
          label={t('tasks.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {definition && isDeleting && (
        <DeleteTaskSheet
          definition={definition}
          onDeleted={navigation.goBack}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
};

export default TaskFormScreen;
