import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';
import {ApiClient, requireSuccess} from '../../../../dev/client/ApiClient';
import {signIn} from '../../../../dev/client/testFamilies';
import {createDevServer} from '../../../../dev/server/createDevServer';
import type {DevServer} from '../../../../dev/server/types';
import {
  flushEventBus,
  openEventStream,
} from '../../../../dev/testing/eventStreamReader';
import {saveAllowance} from '../../../../dev/testing/features/allowances';
import {setUpIsolatedServer} from '../../../../dev/testing/testServer';

// Writes go to `server`. Streams connect to `streamServer`, on the same database.
const server = setUpIsolatedServer();
let streamServer: DevServer;
let streamUrl: string;
const onAuthenticated = jest.fn();

beforeEach(async () => {
  onAuthenticated.mockReset();
  streamServer = await createDevServer(
    server.context.config.databaseUrl,
    server.clock,
  );
  streamServer.app.addHook('preHandler', async () => {
    await onAuthenticated();
  });
  streamUrl = await streamServer.startListening();
});

afterEach(() => streamServer.stopServer());

/** Opens a stream that receives no event of an earlier write, and reads `connected`. */
async function connectStream({tokens}: ApiClient) {
  await flushEventBus(server.context);
  await flushEventBus(streamServer.context);
  const stream = await openEventStream(new ApiClient(streamUrl, tokens));
  expect(await stream.readEvent()).toBe('connected');
  return stream;
}

function terminateListeners() {
  return sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and query ilike 'listen %'
  `.execute(server.context.database);
}

describe('family_updated', () => {
  test('reaches a child on a second server after a transfer', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 500_00,
    });
    const stream = await connectStream(child);

    await parent.post('/transfers', {
      childUserId: child.id,
      amountPaise: 200_00,
    });

    expect(await stream.readEvent()).toBe('family_updated');
  });

  test('follows a write by a job', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 500_00,
    });
    await saveAllowance({parent, child});
    await server.runJobs();
    const stream = await connectStream(parent);

    await server.runJobs('2027-03-02T06:00:00+05:30');

    expect(await stream.readEvent()).toBe('family_updated');
  });

  test('does not reach another family', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 500_00,
    });
    const otherFamily = await server.createFamily();
    const stream = await connectStream(otherFamily.child);

    await requireSuccess(
      parent.post('/transfers', {childUserId: child.id, amountPaise: 200_00}),
    );
    // Signals arrive in order, so an event would precede the end of the stream.
    await otherFamily.child.post('/auth/logout');

    expect(await stream.readEvent()).toBeNull();
  });

  test('resumes after the LISTEN connection is restored', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 500_00,
    });
    await terminateListeners();
    while (
      !server.context.eventBus.isConnected ||
      !streamServer.context.eventBus.isConnected
    ) {
      await setImmediate();
    }
    const stream = await connectStream(child);

    await parent.post('/transfers', {
      childUserId: child.id,
      amountPaise: 200_00,
    });

    expect(await stream.readEvent()).toBe('family_updated');
  });
});

describe('a stream ends', () => {
  test('when its session signs out', async () => {
    const {child} = await server.createFamily();
    const stream = await connectStream(child);

    await child.post('/auth/logout');

    expect(await stream.readEvent()).toBeNull();
  });

  test('when the parent signs out other phones', async () => {
    const {parent} = await server.createFamily();
    const stream = await connectStream(await signIn(server.url, parent.phone));

    await parent.post('/auth/logout-others');

    expect(await stream.readEvent()).toBeNull();
  });

  test.each([
    {action: 're-invited', method: 'POST', suffix: '/reinvite'},
    {action: 'deleted', method: 'DELETE', suffix: ''},
  ])('when the child is $action', async ({method, suffix}) => {
    const {parent, child} = await server.createFamily();
    const stream = await connectStream(child);

    await parent.sendRequest(method, `/children/${child.id}${suffix}`);

    expect(await stream.readEvent()).toBe('family_updated');
    expect(await stream.readEvent()).toBeNull();
  });

  test('when its session is revoked between authentication and subscription', async () => {
    const {child} = await server.createFamily();
    onAuthenticated.mockImplementation(async () => {
      await child.post('/auth/logout');
      await flushEventBus(server.context);
      await flushEventBus(streamServer.context);
    });

    const stream = await connectStream(child);

    expect(await stream.readEvent()).toBeNull();
  });

  test('when the LISTEN connection is lost', async () => {
    const {child} = await server.createFamily();
    const stream = await connectStream(child);

    await terminateListeners();

    expect(await stream.readEvent()).toBeNull();
  });

  test('when its server shuts down', async () => {
    const {child} = await server.createFamily();
    const stream = await connectStream(child);

    await streamServer.app.close();

    expect(await stream.readEvent()).toBeNull();
  });
});
