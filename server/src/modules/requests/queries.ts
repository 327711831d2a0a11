import type {ChildRequest, Page, PageQuery} from '@potli/common';
import {sql, type AliasedRawBuilder} from 'kysely';
import type {Database} from '../../database/createDatabase';
import {countRows} from '../../database/expressions';
import {fetchPage} from '../../http/pagination';

function selectRequests(
  childUserIds: string[],
): AliasedRawBuilder<ChildRequest, 'requests'> {
  return sql<ChildRequest>`(
    select 'money_request' as kind, id, sequence, child_user_id, status, reject_reason, created_at,
      amount_paise, reason, null as metal, null as side, null as size_unit, null::bigint as size, null as merchant_name
    from money_requests where child_user_id = any(${childUserIds})
    union all
    select 'metal_request', id, sequence, child_user_id, status, reject_reason, created_at,
      null, null, metal, side, size_unit, size, null
    from metal_requests where child_user_id = any(${childUserIds})
    union all
    select 'limit_override', id, sequence, child_user_id, status, reject_reason, created_at,
      amount_paise, reason, null, null, null, null, merchant_name
    from limit_overrides where child_user_id = any(${childUserIds})
  )`.as('requests');
}

export function listRequests(
  database: Database,
  childUserIds: string[],
  query: PageQuery,
): Promise<Page<ChildRequest>> {
  return fetchPage(
    database
      .selectFrom(selectRequests(childUserIds))
      .selectAll()
      .$castTo<ChildRequest>(),
    'requests',
    query,
    ['createdAt', 'sequence'],
  );
}

export async function countOpenRequests(
  database: Database,
  childUserId: string,
): Promise<number> {
  const {rowCount} = await database
    .selectFrom(selectRequests([childUserId]))
    .select(countRows().as('rowCount'))
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return rowCount;
}
