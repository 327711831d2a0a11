import {getTotalGroup, type LedgerEntry} from '@potli/common';
import {i18n} from '../i18n/i18n';
import type {ColorRole, IconName, TextColor} from '../theme/theme';
import {CATEGORY_STYLES} from './categories';

const KIND_STYLES: Record<
  LedgerEntry['kind'],
  {icon: IconName; color: ColorRole}
> = {
  unknown: {icon: 'cash', color: 'secondary'},
  topup: {icon: 'wallet-plus', color: 'positive'},
  wallet_withdrawal: {icon: 'bank-transfer-out', color: 'link'},
  correction: {icon: 'scale-balance', color: 'link'},
  transfer: {icon: 'swap-horizontal', color: 'link'},
  allowance: {icon: 'calendar-check', color: 'link'},
  reward: {icon: 'star', color: 'positive'},
  card_spend: {icon: 'credit-card', color: 'link'},
  card_refund: {icon: 'credit-card-refund', color: 'positive'},
  metal_buy: {icon: 'gold', color: 'warning'},
  metal_sell: {icon: 'gold', color: 'warning'},
  jar_move: {icon: 'piggy-bank', color: 'warning'},
};

export function getEntryStyle(entry: LedgerEntry): {
  icon: IconName;
  color: ColorRole;
} {
  if (entry.status === 'declined') {
    return {icon: 'credit-card-off', color: 'negative'};
  }
  if (getTotalGroup(entry) === 'withdrawn') {
    return {icon: 'cash', color: 'link'};
  }
  return entry.kind === 'card_spend' && entry.category
    ? CATEGORY_STYLES[entry.category]
    : KIND_STYLES[entry.kind];
}

/** Only income is green, and only spending is red. */
export function getAmountColor(entry: LedgerEntry): TextColor {
  if (entry.status === 'declined') {
    return 'secondary';
  }
  if (
    getTotalGroup(entry) === 'saved' ||
    getTotalGroup(entry) === 'withdrawn'
  ) {
    return 'foreground';
  }
  return entry.amountPaise > 0 ? 'positive' : 'negative';
}

export function getEntryTitle(entry: LedgerEntry): string {
  const isCredit = entry.amountPaise > 0;
  if (entry.kind === 'transfer' && entry.counterpartyName) {
    const name = entry.counterpartyName;
    return isCredit
      ? i18n.t('ledger.from', {name})
      : i18n.t('ledger.to', {name});
  }
  if (entry.kind === 'jar_move' && entry.savingsJarName) {
    const name = entry.savingsJarName;
    return isCredit
      ? i18n.t('ledger.from', {name})
      : i18n.t('ledger.savedTo', {name});
  }
  if (entry.kind === 'reward' && entry.note) {
    return entry.note;
  }
  if (entry.kind === 'card_refund' && entry.merchantName) {
    return i18n.t('ledger.refundFrom', entry);
  }
  if (
    getTotalGroup(entry) === 'withdrawn' &&
    !isCredit &&
    entry.status !== 'declined'
  ) {
    return i18n.t('totals.cashWithdrawnPaise');
  }
  if (entry.kind === 'metal_buy' && isCredit) {
    return i18n.t('ledger.tradeReturned');
  }
  return entry.merchantName ?? i18n.t(`ledgerKinds.${entry.kind}`);
}
