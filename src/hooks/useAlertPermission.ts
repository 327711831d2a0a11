import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {useAppState} from '../state/appState';

export interface AlertPermission {
  /** Undefined until the device has answered. */
  isGranted: boolean | undefined;
  /** Shows the system prompt, if the system still allows one. Returns the resulting state. */
  requestPermission(): Promise<boolean>;
}

export function useAlertPermission(): AlertPermission {
  const {notifications, reportError} = useServices();
  const appState = useAppState();
  const [isGranted, setIsGranted] = useState<boolean>();

  // The user can change the permission in the system settings, so `appState` is a dependency.
  useEffect(() => {
    notifications.hasPermission().then(setIsGranted, reportError);
  }, [appState, notifications, reportError]);

  async function requestPermission(): Promise<boolean> {
    await notifications.requestPermission();
    const hasPermission = await notifications.hasPermission();
    setIsGranted(hasPermission);
    return hasPermission;
  }
  return {isGranted, requestPermission};
}
