import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChoiceControls';
import {WEEKDAY_SETS} from '../../presentation/taskText';

const {everyDay, schoolDays} = WEEKDAY_SETS;
const SUGGESTIONS = [
  {
    name: 'bed',
    icon: 'bed',
    rewardPaise: 5_00,
    repeat: 'daily',
    weekdays: everyDay,
  },
  {
    name: 'bag',
    icon: 'bag-personal',
    rewardPaise: 5_00,
    repeat: 'daily',
    weekdays: schoolDays,
  },
  {
    name: 'reading',
    icon: 'book-open-variant',
    rewardPaise: 10_00,
    repeat: 'daily',
    weekdays: everyDay,
  },
  {
    name: 'plants',
    icon: 'sprout',
    rewardPaise: 5_00,
    repeat: 'daily',
    weekdays: everyDay,
  },
  {
    name: 'dinner',
    icon: 'silverware-fork-knife',
    rewardPaise: 20_00,
    repeat: 'once',
    weekdays: everyDay,
  },
  {
    name: 'cupboard',
    icon: 'broom',
    rewardPaise: 50_00,
    repeat: 'once',
    weekdays: everyDay,
  },
] as const;

export type TaskSuggestion = (typeof SUGGESTIONS)[number] & {title: string};

export const TaskSuggestions = ({
  title,
  onSelect,
}: {
  title: string;
  onSelect(suggestion: TaskSuggestion): void;
}): ReactElement => {
  const {t} = useTranslation();
  const suggestions = SUGGESTIONS.map(suggestion => ({
    ...suggestion,
    title: t(`taskSuggestions.${suggestion.name}`),
  }));
  return (
    <ChipGroup
      isScrollable
      label={t('tasks.suggestions')}
      choices={suggestions.map(value => ({value, label: value.title}))}
      value={suggestions.find(suggestion => suggestion.title === title)}
      onChange={onSelect}
    />
  );
};
