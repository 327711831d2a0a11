import type {Task, TaskSummary} from '@potli/common';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getServerDate} from '../../services/api/serverTime';
import {useMe} from '../../state/session';
import {useSetToast} from '../../state/toast';

export function listTodayTasks({actionableTasks}: TaskSummary): Task[] {
  return actionableTasks.filter(task => task.occurrenceDate <= getServerDate());
}

/** True if today had tasks, and every one of them is submitted or approved. */
export function isDayComplete(summary: TaskSummary): boolean {
  const closedTasks = summary.recentTasks.filter(
    task => task.occurrenceDate === getServerDate(),
  );
  return (
    listTodayTasks(summary).length === 0 &&
    closedTasks.length > 0 &&
    closedTasks.every(task => task.status !== 'expired')
  );
}

/** Celebrates when a child finishes the day's last task. */
export function useTaskCelebration(): void {
  const {t} = useTranslation();
  const setToast = useSetToast();
  const summary = useMe().childOverview?.taskSummary;
  const isComplete = summary !== undefined && isDayComplete(summary);
  const wasCompleteRef = useRef(isComplete);

  useEffect(() => {
    if (isComplete && !wasCompleteRef.current) {
      setToast({
        id: 'tasks',
        title: t('tasks.celebration'),
        tone: 'celebration',
      });
    }
    wasCompleteRef.current = isComplete;
  }, [isComplete, setToast, t]);
}
