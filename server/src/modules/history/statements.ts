import {
  getIndiaDate,
  getMonthPeriod,
  PAISE_PER_RUPEE,
  translateMessage,
  type LedgerEntry,
  type Locale,
} from '@potli/common';
import {stringify} from 'csv-stringify/sync';
import {sql} from 'kysely';
import type {FamilyScope} from '../../core/family/scope';
import {isCreatedIn} from '../../core/ledger/activity';
import type {CustomerAccount} from '../../core/ledger/posting';
import {loadEntries} from './entries';
import {isInHistory} from './queries';

/** It starts with the kind, so that a spreadsheet never reads users' text as a formula, a number or a date. */
function describeEntry(locale: Locale, entry: LedgerEntry): string {
  const details = [
    entry.counterpartyName,
    entry.savingsJarName,
    entry.merchantName,
    entry.note,
  ];
  return [translateMessage(locale, `ledgerKinds.${entry.kind}`), ...details]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the movements of `account` in `month` as CSV, the oldest first. */
export async function buildStatement(
  scope: FamilyScope,
  account: CustomerAccount,
  month: string,
): Promise<string> {
  const {locale} = scope;
  const entries = await loadEntries(
    scope,
    account.id,
    sql`${isInHistory(scope, account)} and ${isCreatedIn(getMonthPeriod(month))} and status <> 'declined'`,
  );
  const headings = (['date', 'description', 'amount', 'balance'] as const).map(
    name => translateMessage(locale, `statementColumns.${name}`),
  );
  const rows = entries
    .reverse()
    .map(entry => [
      getIndiaDate(entry.createdAt),
      describeEntry(locale, entry),
      entry.amountPaise,
      entry.balanceAfterPaise,
    ]);
  return stringify([headings, ...rows], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: {number: paise => (paise / PAISE_PER_RUPEE).toFixed(2)},
  });
}
