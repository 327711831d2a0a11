import {MINUTE_MS} from '@potli/common';
import {ApiClient, requireSuccess} from '../../../dev/client/ApiClient';
import {
  addChild,
  addSecondParent,
  createChildInvite,
  createParent,
  joinWithoutPhone,
  signIn,
} from '../../../dev/client/testFamilies';
import {createIssuerClient} from '../../../dev/testing/features/cards';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {createFixture, type Fixture} from './fixture';
import {
  getRegisteredRoutes,
  sendRouteRequest,
  sendRouteRequests,
} from './routeRequest';
import {
  filterByAccess,
  listAllRequests,
  listResourceRequests,
} from './routeTable';

const USER_ACCESS_LEVELS = ['session', 'member', 'child', 'parent'];
const TOKEN_ACCESS_LEVELS = [...USER_ACCESS_LEVELS, 'operations', 'issuer'];

const server = setUpTestServer();
let fixture: Fixture;

beforeEach(async () => {
  fixture = await createFixture(server);
});

async function createDeletedChild() {
  const child = await addChild(fixture.parent);
  await requireSuccess(fixture.parent.delete(`/children/${child.id}`));
  return child;
}

async function createReinvitedChild() {
  await requireSuccess(
    fixture.parent.post(`/children/${fixture.child.id}/reinvite`),
  );
  return fixture.child;
}

async function createRemovedParent() {
  await requireSuccess(
    fixture.parent.delete(`/parents/${fixture.secondParent.id}`),
  );
  return fixture.secondParent;
}

function expireParentToken() {
  server.clock.advanceTime(15 * MINUTE_MS);
  return fixture.parent;
}

const CALLERS = {
  'no token': () => new ApiClient(server.url),
  'a refresh token': () =>
    new ApiClient(server.url, {
      accessToken: fixture.parent.tokens.refreshToken,
    }),
  'an expired token': expireParentToken,
  'the operations token': () => server.operations,
  "the issuer's token": () => createIssuerClient(server.url),
  'a phone with no family': () => signIn(server.url),
  'the parent': () => fixture.parent,
  'the child': () => fixture.child,
  'a sibling': () => addChild(fixture.parent),
  'a deleted child': createDeletedChild,
  'the second parent': () => fixture.secondParent,
  'a removed parent': createRemovedParent,
  'a sibling with no number': async () =>
    joinWithoutPhone(
      fixture.parent,
      (await createChildInvite(fixture.parent)).code,
    ),
  "another family's second parent": async () =>
    addSecondParent(await createParent(server.url)),
  "a re-invited child's old phone": createReinvitedChild,
  "another family's parent": async () => (await server.createFamily()).parent,
  "another family's child": async () => (await server.createFamily()).child,
};

test('the table holds every registered route', () => {
  const tableRoutes = new Set(listAllRequests(fixture).map(({route}) => route));

  expect([...tableRoutes].sort()).toEqual(
    Object.keys(getRegisteredRoutes(server)).sort(),
  );
});

test("each request in the table reaches its resource with the permitted caller's token", async () => {
  const {parent, child} = fixture;
  const clients = {
    session: await signIn(server.url),
    member: child,
    child,
    parent,
    operations: server.operations,
    issuer: createIssuerClient(server.url),
  };

  const responses = [];
  for (const request of filterByAccess(
    listAllRequests(fixture),
    TOKEN_ACCESS_LEVELS,
  )) {
    responses.push(await sendRouteRequest(clients[request.access], request));
  }

  // A 409 or a 422 comes from a rule, which runs after the access checks.
  expect(
    responses.filter(({status}) => ![200, 202, 409, 422].includes(status)),
  ).toEqual([]);
});

test.each([
  ['no token', 401, TOKEN_ACCESS_LEVELS],
  ['a refresh token', 401, TOKEN_ACCESS_LEVELS],
  ['an expired token', 401, TOKEN_ACCESS_LEVELS],
  ['a deleted child', 401, TOKEN_ACCESS_LEVELS],
  ["a re-invited child's old phone", 401, TOKEN_ACCESS_LEVELS],
  ['the operations token', 401, USER_ACCESS_LEVELS],
  ['the parent', 401, ['operations', 'issuer']],
  ["the issuer's token", 401, [...USER_ACCESS_LEVELS, 'operations']],
  ['the parent', 403, ['child']],
  ['the child', 403, ['parent']],
  ['a sibling with no number', 403, ['parent']],
  ['the second parent', 403, ['child']],
  ['a removed parent', 401, TOKEN_ACCESS_LEVELS],
  ['a phone with no family', 403, ['member', 'child', 'parent']],
])(
  '%s gets %i on every route with access %j',
  async (callerName, expectedStatus, accessLevels) => {
    const client = await CALLERS[callerName]();
    const requests = filterByAccess(listAllRequests(fixture), accessLevels);

    const responses = await sendRouteRequests(client, requests);

    expect(responses.filter(({status}) => status !== expectedStatus)).toEqual(
      [],
    );
  },
);

test.each([
  ["another family's parent", ['member', 'parent']],
  ["another family's child", ['member', 'child']],
  ['a sibling', ['member', 'child']],
  ['a sibling with no number', ['member', 'child']],
  ["another family's second parent", ['member', 'parent']],
])(
  "%s gets 404 for each of a child's resources",
  async (callerName, accessLevels) => {
    const client = await CALLERS[callerName]();
    const requests = filterByAccess(
      listResourceRequests(fixture),
      accessLevels,
    );

    const responses = await sendRouteRequests(client, requests);

    expect(responses.filter(({status}) => status !== 404)).toEqual([]);
  },
);

test('the second parent has every parent action but inviting a parent and using their card', async () => {
  const leavingRoutes = ['DELETE /me', 'DELETE /parents/{id}'];
  const requests = filterByAccess(listAllRequests(fixture), ['parent']).filter(
    ({route}) => !leavingRoutes.includes(route),
  );

  const responses = await sendRouteRequests(fixture.secondParent, requests);

  expect(
    responses.filter(({status}) => ![200, 202, 409, 422].includes(status)),
  ).toMatchObject([
    {route: 'POST /parent-invites', status: 403},
    {route: 'PUT /auto-topup', status: 404},
    {route: 'DELETE /payment-methods/{id}', status: 404},
  ]);
});
