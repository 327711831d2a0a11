import type {
  Account,
  Approval,
  ChildOverview,
  LedgerEntry,
  MoneyRequest,
  Notification,
  NotificationKind,
  Page,
  Reconciliation,
  Transfer,
} from '@potli/common';
import {requireSuccess, type ApiClient} from '../../client/ApiClient';
import type {TestFamily} from '../../client/testFamilies';
import type {TestServer} from '../testServer';

/** Returns the first page of the list at `path`. */
export async function listItems<Item>(
  client: ApiClient,
  path: string,
): Promise<Item[]> {
  return (await requireSuccess(client.get<Page<Item>>(path))).items;
}

export function getChildOverview({
  parent,
  child,
}: TestFamily): Promise<ChildOverview> {
  return requireSuccess(parent.get(`/children/${child.id}`));
}

/** Lists the `values` of the member's notifications of `kind`, the newest first. */
export async function listNotificationValues(
  member: ApiClient,
  kind: NotificationKind,
): Promise<Notification['values'][]> {
  const notifications = await listItems<Notification>(member, '/notifications');
  return notifications
    .filter(notification => notification.kind === kind)
    .map(notification => notification.values);
}

export function listLedgerEntries(
  member: ApiClient,
  query: Record<string, string> = {},
): Promise<LedgerEntry[]> {
  return listItems(member, `/ledger-entries?${new URLSearchParams(query)}`);
}

export function listApprovals(parent: ApiClient): Promise<Approval[]> {
  return listItems(parent, '/approvals');
}

export async function setAccountStatus(
  {parent, child}: TestFamily,
  status: Account['status'],
): Promise<void> {
  await requireSuccess(parent.put(`/children/${child.id}/status`, {status}));
}

export function getReconciliation(server: TestServer): Promise<Reconciliation> {
  return requireSuccess(server.operations.get('/operations/reconciliation'));
}

export async function getSystemBalance(
  server: TestServer,
  accountName: string,
): Promise<number | undefined> {
  const {systemAccounts} = await getReconciliation(server);
  return systemAccounts.find(({name}) => name === accountName)?.balancePaise;
}

/** Returns the new request's id. */
export async function requestMoney(
  child: ApiClient,
  amountPaise: number,
  reason = 'Bus fare',
): Promise<string> {
  const {id} = await requireSuccess(
    child.post<MoneyRequest>('/money-requests', {amountPaise, reason}),
  );
  return id;
}

export function sendTransfer(
  {parent, child}: TestFamily,
  amountPaise: number,
  note?: string,
): Promise<Transfer> {
  return requireSuccess(
    parent.post('/transfers', {childUserId: child.id, amountPaise, note}),
  );
}

/** Lists the entries whose balance is not the previous balance plus their amount, over every page of a history. */
export async function listUnbalancedEntries(
  member: ApiClient,
  query: Record<string, string> = {},
): Promise<LedgerEntry[]> {
  const entries: LedgerEntry[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: Page<LedgerEntry> = await requireSuccess(
      member.get(`/ledger-entries?${new URLSearchParams({...query, cursor})}`),
    );
    entries.push(...page.items.filter(entry => entry.status !== 'declined'));
    cursor = page.nextCursor;
  }
  return entries.filter(
    (entry, index) =>
      entry.amountPaise === 0 ||
      entry.balanceAfterPaise !==
        (entries[index + 1]?.balanceAfterPaise ?? 0) + entry.amountPaise,
  );
}
