import type {ServerProcess} from '../../../dev/testing/production/serverProcess';
import {getReconciliation, type Deployment} from '../support/deployment';

export async function listLedgerAmounts({databaseClient}: Deployment) {
  const {rows} = await databaseClient.query(
    'select amount_paise::integer from ledger_transactions order by 1',
  );
  return rows.map(row => row.amount_paise);
}

/** Asserts that the ledger reconciles, and that families hold exactly what the gateway charged. */
export async function expectMoneyConserved(
  {gateways}: Deployment,
  server: ServerProcess,
) {
  expect(await getReconciliation(server)).toMatchObject({
    isConsistent: true,
    customerBalancePaise: gateways.paymentGateway.totalChargedPaise,
  });
}

export async function listBalances(
  {databaseClient}: Deployment,
  accountType: string,
) {
  const {rows} = await databaseClient.query(
    'select balance_paise::integer from accounts where type = $1',
    [accountType],
  );
  return rows.map(row => row.balance_paise);
}
