import {MAX_TOPUP_PAISE, MIN_TOPUP_PAISE} from '@potli/common';
import {isInProgress} from '../../hooks/useAsyncAction';
import {useLiveRefusal} from '../../hooks/useLiveRefusal';
import type {MoneyWrite} from '../../hooks/useMoneyWrite';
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
  write: MoneyWrite,
): number {
  const {balancePaise} = useAccount();
  const shortfallPaise = isInProgress(write)
    ? 0
    : Math.max(amountPaise - balancePaise, 0);
  useLiveRefusal(write, shortfallPaise > 0);
  return shortfallPaise;
}
