import {
  openEventStream,
  type EventStreamReader,
} from '../../../dev/testing/eventStreamReader';
import {setUpDeployment} from '../support/deployment';
import {waitUntil} from '../support/waitUntil';
import {WriteLoad} from './WriteLoad';
import {terminateServerConnections} from './connections';
import {makeGatewayRetriesDue} from './dueWork';
import {expectMoneyConserved, listLedgerAmounts} from './ledgerChecks';

// Enough to exhaust the pool if a terminated connection were never released.
const TERMINATION_COUNT = 6;

const deployment = setUpDeployment();

function waitForStreamEnd(stream: EventStreamReader) {
  return waitUntil(async () => (await stream.readEvent()) === null);
}

test('keeps each acknowledged write exactly once when connections are terminated under load', async () => {
  const server = await deployment.startServer();
  await deployment.disableRateLimits();
  const load = new WriteLoad([
    await deployment.createFamily(server),
    await deployment.createFamily(server),
  ]);

  await load.sendWritesDuring(server, async () => {
    for (let index = 0; index < TERMINATION_COUNT; index++) {
      await terminateServerConnections(deployment);
      await load.waitForAcknowledgements(20);
    }
  });
  await makeGatewayRetriesDue(deployment);

  const succeededAmounts = await load.listSucceededAmounts(server);
  expect(await listLedgerAmounts(deployment)).toEqual(succeededAmounts);
  await expectMoneyConserved(deployment, server);
});

test('ends event streams when the LISTEN connection is terminated', async () => {
  const server = await deployment.startServer();
  const {child} = await deployment.createFamily(server);
  const stream = await openEventStream(child);

  await terminateServerConnections(deployment);

  await expect(waitForStreamEnd(stream)).resolves.toBe(true);
});

test('relays events again after the LISTEN connection is terminated', async () => {
  const server = await deployment.startServer();
  const {parent, child} = await deployment.createFamily(server, 500_00);
  const previousStream = await openEventStream(child);
  await terminateServerConnections(deployment);
  await waitForStreamEnd(previousStream);
  const stream = await waitUntil(() =>
    openEventStream(child).catch(() => null),
  );

  await parent.post('/transfers', {childUserId: child.id, amountPaise: 200_00});

  expect(await stream.readEvent()).toBe('connected');
  expect(await stream.readEvent()).toBe('family_updated');
});
