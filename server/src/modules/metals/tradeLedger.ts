import {randomUUID} from 'node:crypto';
import {getTradeTotalPaise, type LedgerStatus} from '@potli/common';
import type {Member} from '../../core/family/members';
import type {NewTransaction} from '../../core/ledger/posting';
import type {TradeRow} from './queries';

interface TradeParties {
  /** The member whose holding changes. */
  holder: Member;
  /** The member whose account pays or is paid. */
  accountOwner: Member;
}

// The sign is that of the entry on the family's account.
const POSTINGS = {
  purchase_held: {status: 'pending', sign: -1},
  purchase_failed: {status: 'reversed', sign: 1},
  sale_settled: {status: 'posted', sign: 1},
} satisfies Record<string, {status: LedgerStatus; sign: number}>;

export function buildTradePosting(
  trade: TradeRow,
  {holder, accountOwner}: TradeParties,
  step: keyof typeof POSTINGS,
): NewTransaction {
  const {status, sign} = POSTINGS[step];
  const totalPaise = getTradeTotalPaise(trade);
  return {
    ...(step === 'purchase_failed'
      ? {id: randomUUID(), originalTransactionId: trade.id}
      : {id: trade.id}),
    familyId: trade.familyId,
    childUserId: holder.role === 'child' ? holder.id : null,
    kind: `metal_${trade.side}`,
    status,
    amountPaise: totalPaise,
    details: {type: `${trade.metal}_trade`, milligrams: trade.milligrams},
    entries: [
      {account: accountOwner.account, amountPaise: sign * totalPaise},
      {
        systemAccount: 'metal_provider',
        amountPaise: -sign * trade.amountPaise,
      },
      {systemAccount: 'gst', amountPaise: -sign * trade.gstPaise},
    ],
  };
}
