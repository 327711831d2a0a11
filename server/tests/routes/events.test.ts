import {DAY_MS} from '@potli/common';
import {addChild} from '../../../dev/client/testFamilies';
import {createTask} from '../../../dev/testing/features/tasks';
import {runJobsAfter, setUpTestServer} from '../../../dev/testing/testServer';
import {createFixture} from './fixture';
import {sendRouteRequest} from './routeRequest';
import {listAllRequests} from './routeTable';

// Prices change every minute, so the screens that show them poll.
const PRICE_ROUTE = 'POST /operations/metal-prices';
const CHILD_VIEWS = ['/me', '/activity', '/tasks', '/requests', '/sessions'];

const server = setUpTestServer();

let publish;

beforeEach(() => {
  publish = jest.spyOn(server.context.eventBus, 'publish');
});

/** Returns the topics that `action` publishes. */
async function listTopics(action: () => Promise<unknown>) {
  publish.mockClear();
  await action();
  return publish.mock.calls.flat(2);
}

async function getViewsJson(child) {
  const responses = await Promise.all(CHILD_VIEWS.map(path => child.get(path)));
  return JSON.stringify(responses.map(({body}) => body));
}

/** Sends every member's write, and reports whom each one changed and signalled. */
async function traceWrites(fixture, observer) {
  const clients = {
    member: fixture.child,
    child: fixture.child,
    parent: fixture.parent,
    issuer: server.operations,
    operations: server.operations,
  };
  const requests = listAllRequests(fixture).filter(
    ({route, access}) =>
      clients[access] && !route.startsWith('GET') && route !== PRICE_ROUTE,
  );
  const traces = [];
  let viewsJson = await getViewsJson(observer);
  for (const request of requests) {
    const topics = await listTopics(() =>
      sendRouteRequest(clients[request.access], request),
    );
    const previousJson = viewsJson;
    viewsJson = await getViewsJson(observer);
    traces.push({
      route: request.route,
      isChanged: viewsJson !== previousJson,
      isSignalled: topics.includes(observer.id),
    });
  }
  return traces;
}

test('every write that changes what a child sees signals that child', async () => {
  const fixture = await createFixture(server);

  const changes = (await traceWrites(fixture, fixture.child)).filter(
    trace => trace.isChanged,
  );

  expect(changes.length).toBeGreaterThan(30);
  expect(changes.filter(trace => !trace.isSignalled)).toEqual([]);
});

test('a sibling is signalled only by the writes that change what they see', async () => {
  const fixture = await createFixture(server);

  const traces = await traceWrites(fixture, await addChild(fixture.parent));

  expect(traces.filter(trace => trace.isSignalled !== trace.isChanged)).toEqual(
    [],
  );
});

test("a new day's task signals its child and no sibling", async () => {
  const family = await server.createFamily();
  const sibling = await addChild(family.parent);
  await createTask(family, {repeat: 'daily'});
  await server.runJobs();

  const topics = await listTopics(() => runJobsAfter(server, DAY_MS));

  expect(topics).toContain(family.child.id);
  expect(topics).not.toContain(sibling.id);
});

test('reading the inbox signals only the reader', async () => {
  const {parent} = await server.createFamily();

  expect(
    await listTopics(() => parent.post('/notifications/read', {})),
  ).toEqual([parent.id]);
});

test('a write that changes nothing signals nobody', async () => {
  const {parent, child} = await server.createFamily();

  expect(
    await listTopics(() =>
      parent.put(`/children/${child.id}/status`, {status: 'active'}),
    ),
  ).toEqual([]);
});
