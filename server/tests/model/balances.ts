import {sql} from 'kysely';
import type {FamilyModel} from './familyModel';

// Both functions map an account id to paise, and a metal with its holder's id
// to milligrams. Both omit zeros.

export function getExpectedBalances({
  parent,
  otherParent,
  children,
}: FamilyModel) {
  const accountEntries = [parent, ...children].map(member => [
    member.accountId,
    member.balancePaise,
  ]);
  const metalEntries = [parent, otherParent, ...children].flatMap(member => [
    [`gold ${member.client.id}`, member.milligrams.gold],
    [`silver ${member.client.id}`, member.milligrams.silver],
  ]);
  const jarEntries = children
    .flatMap(child => child.jars)
    .map(jar => [jar.id, jar.balancePaise]);
  return Object.fromEntries(
    [...accountEntries, ...metalEntries, ...jarEntries].filter(
      ([, value]) => value !== 0,
    ),
  );
}

export async function readStoredBalances({server, id}: FamilyModel) {
  const {rows} = await sql<{key: string; value: number}>`
    select id::text as key, balance_paise as value
    from accounts where family_id = ${id} and balance_paise <> 0
    union all
    select metal || ' ' || user_id, milligrams
    from metal_holdings join users on users.id = user_id
    where family_id = ${id} and milligrams <> 0
  `.execute(server.context.database);
  return Object.fromEntries(rows.map(row => [row.key, row.value]));
}
