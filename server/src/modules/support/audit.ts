import type {AuditEntry, Page, PageQuery} from '@potli/common';
import type {QueryContext} from '../../core/context';
import type {Database} from '../../database/createDatabase';
import {fetchPage} from '../../http/pagination';

type NewAuditEntry = Pick<AuditEntry, 'action' | 'agentName'> &
  Partial<AuditEntry>;

export async function insertAuditEntry(
  {database, now}: QueryContext,
  entry: NewAuditEntry,
): Promise<void> {
  await database
    .insertInto('auditEntries')
    .values({...entry, createdAt: now})
    .execute();
}

export function listAuditEntries(
  database: Database,
  query: PageQuery,
): Promise<Page<AuditEntry>> {
  return fetchPage(
    database.selectFrom('auditEntries').selectAll(),
    'auditEntries',
    query,
  );
}
