import type {ApiClient} from '../../../dev/client/ApiClient';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {addChildWithResources, createFixture, type Fixture} from './fixture';
import {sendRouteRequests} from './routeRequest';
import {listAllRequests} from './routeTable';

const server = setUpTestServer();
let fixture: Fixture;

beforeEach(async () => {
  fixture = await createFixture(server);
});

/** Sends the whole table, except the request that would sign `client` out. */
async function getAllResponsesJson(client: ApiClient) {
  const requests = listAllRequests(fixture).filter(
    ({route}) => route !== 'POST /auth/logout',
  );
  return JSON.stringify(await sendRouteRequests(client, requests));
}

function sendAllReads(client: ApiClient) {
  return sendRouteRequests(
    client,
    listAllRequests(fixture).filter(({route}) => route.startsWith('GET')),
  );
}

function findOccurrences(text: string, values: unknown[]) {
  return values.filter(value => text.includes(String(value)));
}

test("a child receives neither the wallet's id nor any balance that it has had", async () => {
  const {account} = await fixture.parent.getMe();

  const responsesJson = await getAllResponsesJson(fixture.child);

  const {body} = await fixture.parent.get('/ledger-entries');
  const balances = body.items.map(entry => entry.balanceAfterPaise);
  expect(balances).toContain(account.balancePaise);
  expect(findOccurrences(responsesJson, [account.id, ...balances])).toEqual([]);
});

test("a child receives none of a sibling's data", async () => {
  const sibling = await addChildWithResources(
    fixture.parent,
    'Zoya',
    fixture.quoteId,
  );

  const responsesJson = await getAllResponsesJson(fixture.child);

  expect(responsesJson).toContain(fixture.ids.transfer);
  expect(findOccurrences(responsesJson, sibling.identifiers)).toEqual([]);
});

describe.each(['parent', 'child'])("another family's %s", role => {
  test("receives none of a family's data", async () => {
    const otherFamily = await server.createFamily();

    const responsesJson = await getAllResponsesJson(otherFamily[role]);

    const {parent, inviteId, identifiers} = fixture;
    expect(
      findOccurrences(responsesJson, [
        parent.id,
        parent.phone,
        inviteId,
        ...identifiers,
      ]),
    ).toEqual([]);
  });

  test("changes none of a child's data", async () => {
    const otherFamily = await server.createFamily({
      walletBalancePaise: 500_00,
      childBalancePaise: 500_00,
    });
    const expectedResponses = await sendAllReads(fixture.child);

    await getAllResponsesJson(otherFamily[role]);

    expect(await sendAllReads(fixture.child)).toEqual(expectedResponses);
  });
});

test("a ledger filter with another family's child matches nothing", async () => {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});

  const {body} = await parent.get(
    `/ledger-entries?childUserId=${fixture.child.id}`,
  );

  expect(body.items).toEqual([]);
});
