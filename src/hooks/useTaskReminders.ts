import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {getServerTime} from '../services/api/serverTime';
import {usePreferences} from '../state/preferences';
import {useMe} from '../state/session';
import {buildTaskReminders} from '../utils/taskReminders';

/** Keeps one local reminder for each task that the child can still submit. */
export function useTaskReminders(): void {
  const {notifications, reportError} = useServices();
  const [preferences] = usePreferences();
  const tasks = useMe().childOverview?.taskSummary.actionableTasks;

  useEffect(() => {
    if (tasks) {
      const reminders = preferences.mutedAlertGroups.includes('tasks')
        ? []
        : buildTaskReminders(tasks, getServerTime());
      notifications.replaceReminders(reminders).catch(reportError);
    }
  }, [notifications, preferences, reportError, tasks]);
}
