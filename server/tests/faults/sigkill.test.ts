import {topUpWallet} from '../../../dev/client/testFamilies';
import {createTask} from '../../../dev/testing/features/tasks';
import {enableAutoTopup, saveCard} from '../../../dev/testing/features/wallet';
import {setUpDeployment} from '../support/deployment';
import {IS_LONG_RUN} from '../support/longRun';
import {waitUntil} from '../support/waitUntil';
import {WriteLoad} from './WriteLoad';
import {waitForServerDisconnection} from './connections';
import {createDueAllowances, makeGatewayRetriesDue} from './dueWork';
import {
  expectMoneyConserved,
  listBalances,
  listLedgerAmounts,
} from './ledgerChecks';

const KILL_COUNT = IS_LONG_RUN ? 50 : 2;
const TIMEOUT_PER_KILL_MS = 30_000;

// A transaction that has written ledger entries and now waits for a lock.
const BLOCKED_POSTING_SQL = `
  select from pg_locks
  where database = (select oid from pg_database where datname = current_database())
    and relation = 'ledger_entries'::regclass and mode = 'RowExclusiveLock'
    and cardinality(pg_blocking_pids(pid)) > 0`;

const deployment = setUpDeployment();

test(
  `keeps each acknowledged write exactly once across ${KILL_COUNT} kills under load`,
  async () => {
    let server = await deployment.startServer();
    await deployment.disableRateLimits();
    const load = new WriteLoad([
      await deployment.createFamily(server),
      await deployment.createFamily(server),
    ]);

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      await load.sendWritesDuring(server, async () => {
        await load.waitForAcknowledgements(40);
        await server.stopProcess('SIGKILL');
      });
      await waitForServerDisconnection(deployment);
      await makeGatewayRetriesDue(deployment);
      server = await deployment.startServer();
    }

    const succeededAmounts = await load.listSucceededAmounts(server);
    expect(await listLedgerAmounts(deployment)).toEqual(succeededAmounts);
    await expectMoneyConserved(deployment, server);
  },
  KILL_COUNT * TIMEOUT_PER_KILL_MS,
);

test('credits a top-up whose server was killed after the charge', async () => {
  const server = await deployment.startServer();
  const {parent} = await deployment.createFamily(server);

  const nextServer = await killAfterGatewayCall(server, () =>
    topUpWallet(parent, 500_00),
  );

  parent.baseUrl = nextServer.url;
  expect(await waitUntil(() => parent.getBalance())).toBe(500_00);
});

test('pays each allowance once after a kill in the middle of the batch', async () => {
  const {databaseClient} = deployment;
  await createDueAllowances(deployment, 3);
  // The batch writes its notifications last, so this lock holds it before its commit.
  await databaseClient.query('begin; lock table notifications in share mode');
  const killedServer = await deployment.startServer();
  await waitUntil(() => deployment.countRows(BLOCKED_POSTING_SQL));

  await killedServer.stopProcess('SIGKILL');
  await databaseClient.query('commit');
  const server = await deployment.startServer();

  await waitUntil(
    async () => (await deployment.countRows('select from allowance_runs')) >= 3,
  );
  expect(await listBalances(deployment, 'child_account')).toEqual([
    75_00, 75_00, 75_00,
  ]);
  expect(await listBalances(deployment, 'savings_jar')).toEqual([
    25_00, 25_00, 25_00,
  ]);
  await expectMoneyConserved(deployment, server);
});

/** Kills `server` once the gateway has handled a call but not answered it, and starts another. */
async function killAfterGatewayCall(server, startCall: () => Promise<unknown>) {
  const {paymentStub} = deployment.gateways;
  paymentStub.setMode('slow');
  const call = startCall();
  await waitUntil(() => paymentStub.withheldResponseCount > 0);
  await Promise.allSettled([call, server.stopProcess('SIGKILL')]);
  paymentStub.setMode('healthy');
  await makeGatewayRetriesDue(deployment);
  return deployment.startServer();
}

test('refunds a withdrawal once when its server is killed after the refund', async () => {
  const server = await deployment.startServer();
  const {parent} = await deployment.createFamily(server, 500_00);

  const nextServer = await killAfterGatewayCall(server, () =>
    parent.post('/wallet-withdrawals', {amountPaise: 200_00}),
  );

  await waitUntil(() =>
    deployment.countRows(
      "select from withdrawal_parts where status = 'succeeded'",
    ),
  );
  expect(deployment.gateways.paymentGateway.totalChargedPaise).toBe(300_00);
  await expectMoneyConserved(deployment, nextServer);
});

test('charges an automatic top-up once when its server is killed after the charge', async () => {
  const server = await deployment.startServer();
  const family = await deployment.createFamily(server);
  await createTask(family, {repeat: 'daily'});
  await enableAutoTopup(family.parent, await saveCard(family.parent), 300_00);

  const nextServer = await killAfterGatewayCall(server, () =>
    deployment.countRows(
      'update auto_topups set notice_id = gen_random_uuid(), charge_at = now()',
    ),
  );

  await waitUntil(() =>
    deployment.countRows(
      "select from topups where noticed_at is not null and status = 'succeeded'",
    ),
  );
  expect(deployment.gateways.paymentGateway.totalChargedPaise).toBe(310_00);
  await expectMoneyConserved(deployment, nextServer);
});
