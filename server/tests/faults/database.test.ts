import {setUpDeployment} from '../support/deployment';
import {openEventStream} from '../support/eventStream';
import {waitUntil} from '../support/waitUntil';
import {terminateServerConnections} from './connections';
import {makePendingTopupsDue} from './dueWork';
import {expectMoneyConserved, listLedgerAmounts} from './ledgerChecks';
import {WriteLoad} from './WriteLoad';

// Enough to exhaust the pool if a terminated connection were never released.
const TERMINATION_COUNT = 6;

const deployment = setUpDeployment();

test('keeps each acknowledged write exactly once when connections are terminated under load', async () => {
  const server = await deployment.startServer();
  const load = new WriteLoad([
    await deployment.createFamily(server),
    await deployment.createFamily(server),
  ]);

  await load.runDuring(server, async () => {
    for (let index = 0; index < TERMINATION_COUNT; index++) {
      await terminateServerConnections(deployment);
      await load.waitForAcknowledgements(20);
    }
  });
  await makePendingTopupsDue(deployment);

  const succeededAmounts = await load.listSucceededAmounts(server);
  expect(await listLedgerAmounts(deployment)).toEqual(succeededAmounts);
  await expectMoneyConserved(deployment, server);
});

test('ends event streams when the LISTEN connection is terminated', async () => {
  const server = await deployment.startServer();
  const {child} = await deployment.createFamily(server);
  const stream = await openEventStream(child);

  await terminateServerConnections(deployment);

  await waitUntil(() => stream.isClosed);
  expect(stream).toMatchObject({status: 200, isClosed: true});
});

test('relays events again after the LISTEN connection is terminated', async () => {
  const server = await deployment.startServer();
  const {parent, child} = await deployment.createFamily(server, 500_00);
  const previousStream = await openEventStream(child);
  await terminateServerConnections(deployment);
  await waitUntil(() => previousStream.isClosed);
  const stream = await waitUntil(async () => {
    const candidate = await openEventStream(child);
    return candidate.status === 200 && candidate;
  });

  await parent.post('/transfers', {childUserId: child.id, amountPaise: 200_00});

  await waitUntil(() => stream.eventNames.length >= 2);
  expect(stream.eventNames.slice(0, 2)).toEqual([
    'connected',
    'family_updated',
  ]);
});
