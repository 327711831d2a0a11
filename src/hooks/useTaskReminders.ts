import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {buildTaskReminders} from '../presentation/taskReminders';
import {getServerTime} from '../services/api/serverTime';
import {useAppState} from '../state/appState';
import {usePreferences} from '../state/preferences';
import {useMe} from '../state/session';

/** Keeps one local reminder for each task that the child can still submit. */
export function useTaskReminders(): void {
  const {notifications, reportError} = useServices();
  const [preferences] = usePreferences();
  const tasks = useMe().childOverview?.taskSummary.actionableTasks;
  const appState = useAppState();

  // Scheduling needs permission, which the user may have granted since, so `appState` is a dependency.
  useEffect(() => {
    if (tasks) {
      const reminders = preferences.mutedAlertGroups.includes('tasks')
        ? []
        : buildTaskReminders(tasks, getServerTime());
      notifications.replaceReminders(reminders).catch(reportError);
    }
  }, [appState, notifications, preferences, reportError, tasks]);
}
