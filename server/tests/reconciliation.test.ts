import {sql} from 'kysely';
import {getReconciliation} from '../../dev/testing/features/accounts';
import {setUpIsolatedServer} from '../../dev/testing/testServer';

const server = setUpIsolatedServer();

test('reports an intact ledger as consistent', async () => {
  await server.createFamily({walletBalancePaise: 500_00});

  const report = await getReconciliation(server);

  expect(report).toMatchObject({
    isConsistent: true,
    customerBalancePaise: 500_00,
    systemAccounts: [{name: 'topup_funding', balancePaise: -500_00}],
  });
});

test.each([
  {
    fault: 'a balance that is one paisa off',
    countName: 'mismatchedAccountCount',
    statement: `update accounts set balance_paise = balance_paise + 1 where type = 'parent_wallet'`,
  },
  {
    fault: 'a balance without entries',
    countName: 'mismatchedAccountCount',
    statement: `update accounts set balance_paise = 1 where type = 'child_account'`,
  },
  {
    fault: 'an unbalanced transaction',
    countName: 'unbalancedTransactionCount',
    statement: `
      insert into ledger_entries (transaction_id, system_account, amount_paise, created_at)
      select id, 'gst', 1, created_at from ledger_transactions`,
  },
  {
    fault: 'a wrong running balance',
    countName: 'mismatchedRunningBalanceCount',
    statement: `
      alter table ledger_entries disable trigger append_only;
      update ledger_entries set balance_after_paise = 1 where account_id is not null`,
  },
  {
    fault: 'a negative balance',
    countName: 'negativeBalanceCount',
    statement: `
      alter table accounts drop constraint accounts_balance_paise_check;
      update accounts set balance_paise = -1 where type = 'parent_wallet'`,
  },
  {
    fault: 'a holding without a trade',
    countName: 'mismatchedHoldingCount',
    statement: `
      insert into metal_holdings (user_id, metal, milligrams)
      select id, 'gold', 1 from users where role = 'parent'`,
  },
])('detects $fault', async ({statement, countName}) => {
  await server.createFamily({walletBalancePaise: 500_00});
  await sql.raw(statement).execute(server.context.database);

  const report = await getReconciliation(server);

  expect(report).toMatchObject({isConsistent: false, [countName]: 1});
});
