import {useEffect} from 'react';
import {isRefusal} from '../services/api/errors';
import type {MoneyWrite} from './useMoneyWrite';

/**
 * Clears the error of `write` while the screen itself shows why it would be
 * refused. The screen's message follows the data; the server's would outlive its cause.
 */
export function useLiveRefusal(
  write: MoneyWrite,
  isRefusalShown: boolean,
): void {
  useEffect(() => {
    if (
      isRefusalShown &&
      isRefusal(write.error) &&
      write.error.statusCode === 422
    ) {
      write.clearError();
    }
  });
}
