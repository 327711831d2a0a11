import {useEffect} from 'react';
import {getErrorMessage} from '../presentation/errorMessages';
import {useSetToast} from '../state/toast';

/** Shows `error` in a toast, where a notice would move the rows after it. */
export function useErrorToast(error: unknown, subject?: string): void {
  const setToast = useSetToast();
  useEffect(() => {
    if (error) {
      setToast({
        id: 'error',
        title: getErrorMessage(error),
        body: subject,
        tone: 'warning',
      });
    }
  }, [error, setToast, subject]);
}
