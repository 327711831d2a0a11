import {MAX_TOPUP_PAISE, MIN_TOPUP_PAISE} from '@potli/common';
import {isInProgress, type WriteStatus} from '../../hooks/useAsyncAction';
import {useAccount} from '../../state/session';

/** Returns the allowed top-up that is nearest to `shortfallPaise`. */
export function getTopupPaise(shortfallPaise: number): number {
  return Math.min(Math.max(shortfallPaise, MIN_TOPUP_PAISE), MAX_TOPUP_PAISE);
}

/**
 * Returns `amountPaise` less the wallet's balance, and at least 0. While `write`
 * is in progress it is 0, because the balance may already include that write.
 */
export function useWalletShortfall(
  amountPaise: number,
  write: WriteStatus,
): number {
  const {balancePaise} = useAccount();
  return isInProgress(write) ? 0 : Math.max(amountPaise - balancePaise, 0);
}
