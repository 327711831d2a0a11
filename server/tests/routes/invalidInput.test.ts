import {inspect} from 'node:util';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {createFixture, type Fixture} from './fixture';
import {
  listInvalidBodyFields,
  listInvalidParameters,
  type InvalidRequest,
} from './invalidValues';
import {getRegisteredRoutes, sendRouteRequest} from './routeRequest';
import {listAllRequests} from './routeTable';

const DEEPLY_NESTED_JSON = '['.repeat(30_000) + ']'.repeat(30_000);

const server = setUpTestServer();
let fixture: Fixture;

beforeEach(async () => {
  fixture = await createFixture(server);
});

/** Sends each request as its permitted caller, and describes each answer that is not a 4xx naming the field. */
async function listUnexpectedResponses(invalidRequests: InvalidRequest[]) {
  expect(invalidRequests).not.toHaveLength(0);
  const clients = {
    child: fixture.child,
    operations: server.operations,
    issuer: server.operations,
  };
  const descriptions = [];
  for (const {request, field, value} of invalidRequests) {
    const {route, status, body} = await sendRouteRequest(
      clients[request.access] ?? fixture.parent,
      request,
    );
    if (status < 400 || status >= 500 || body.field !== field) {
      const input = `${field} = ${inspect(value, {maxStringLength: 20})}`;
      descriptions.push(
        `${route}, ${input}: ${status} ${JSON.stringify(body).slice(0, 200)}`,
      );
    }
  }
  return descriptions;
}

test('names each invalid or missing body field', async () => {
  const operations = getRegisteredRoutes(server);
  const invalidRequests = listAllRequests(fixture)
    .flatMap(request =>
      listInvalidBodyFields(request, operations[request.route]),
    )
    // A refresh token is opaque, so an unknown string is a 401.
    .filter(
      ({field, value}) => field !== 'refreshToken' || typeof value !== 'string',
    );

  expect(await listUnexpectedResponses(invalidRequests)).toEqual([]);
});

test('names each invalid or missing path, query and header parameter', async () => {
  const operations = getRegisteredRoutes(server);
  const invalidRequests = listAllRequests(fixture).flatMap(request =>
    listInvalidParameters(request, operations[request.route]),
  );

  expect(await listUnexpectedResponses(invalidRequests)).toEqual([]);
});

test('names the URL when its percent-encoding is malformed', async () => {
  const invalidRequests = listAllRequests(fixture)
    .filter(request => request.path)
    .map(request => ({
      field: 'url',
      value: '%zz',
      request: {...request, path: {id: '%zz', key: '%zz'}},
    }));

  expect(await listUnexpectedResponses(invalidRequests)).toEqual([]);
});

test('names a body that is oversized or cannot be parsed', async () => {
  const variants = [
    {rawBody: JSON.stringify({note: 'x'.repeat(64 * 1024)})},
    {rawBody: '{"amountPaise": '},
    {rawBody: '{"__proto__": {}}'},
    {rawBody: Uint8Array.of(0xff, 0xfe)},
    {rawBody: '<a/>', header: {'content-type': 'application/xml'}},
  ];
  const invalidRequests = listAllRequests(fixture)
    .filter(({route}) => !route.startsWith('GET'))
    .flatMap(request =>
      variants.map(value => ({
        field: 'body',
        value,
        request: {...request, ...value},
      })),
    );

  expect(await listUnexpectedResponses(invalidRequests)).toEqual([]);
});

test('names a body that is missing or not an object', async () => {
  const rawBodies = [undefined, '', 'null', '1', '"text"', DEEPLY_NESTED_JSON];
  const invalidRequests = listAllRequests(fixture)
    .filter(request => request.body)
    .flatMap(request =>
      rawBodies.map(value => ({
        field: 'body',
        value,
        request: {...request, body: undefined, rawBody: value},
      })),
    );

  expect(await listUnexpectedResponses(invalidRequests)).toEqual([]);
});

test('ignores a deeply nested body on a money write that takes none', async () => {
  const response = await sendRouteRequest(fixture.parent, {
    route: 'POST /tasks/{id}/approve',
    access: 'parent',
    path: {id: fixture.ids.task},
    rawBody: DEEPLY_NESTED_JSON,
  });

  expect(response).toMatchObject({status: 200, body: {status: 'approved'}});
});
