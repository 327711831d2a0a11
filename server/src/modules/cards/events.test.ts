import {requireSuccess} from '../../../../dev/client/ApiClient';
import {listLedgerEntries} from '../../../../dev/testing/features/accounts';
import {
  CardEventClient,
  type CardEventType,
} from '../../../../dev/testing/features/cards';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

/** Returns a child with ₹100, and a sender of the events of one ₹60 payment. Each type has one `eventId`. */
async function setUpPayment() {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  const authorization = await issuer.buildAuthorization(child, 60_00);
  const sendEvent = (type: CardEventType, overrides = {}) =>
    issuer.sendEvent(type, {...authorization, eventId: type, ...overrides});
  const sendEvents = async (types: CardEventType[]) => {
    for (const type of types) {
      await requireSuccess(sendEvent(type));
    }
  };
  return {child, sendEvent, sendEvents};
}

interface EventCase {
  previousTypes: CardEventType[];
  type: CardEventType;
}

test.each<EventCase & {expectedBalancePaise: number}>([
  {previousTypes: [], type: 'authorize', expectedBalancePaise: 40_00},
  {previousTypes: ['authorize'], type: 'capture', expectedBalancePaise: 40_00},
  {previousTypes: ['authorize'], type: 'reverse', expectedBalancePaise: 100_00},
  {
    previousTypes: ['authorize', 'capture'],
    type: 'refund',
    expectedBalancePaise: 100_00,
  },
])(
  'applies $type once when it is delivered twice',
  async ({previousTypes, type, expectedBalancePaise}) => {
    const {child, sendEvent, sendEvents} = await setUpPayment();
    await sendEvents(previousTypes);

    const [first, second] = await Promise.all([
      sendEvent(type),
      sendEvent(type),
    ]);

    expect(second).toMatchObject({status: 200, body: first.body});
    expect(await child.getBalance()).toBe(expectedBalancePaise);
  },
);

test.each<EventCase>([
  {previousTypes: [], type: 'capture'},
  {previousTypes: [], type: 'reverse'},
  {previousTypes: [], type: 'refund'},
  {previousTypes: ['authorize'], type: 'refund'},
])(
  'answers 409 to $type after only $previousTypes',
  async ({previousTypes, type}) => {
    const {sendEvent, sendEvents} = await setUpPayment();
    await sendEvents(previousTypes);

    const response = await sendEvent(type);

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'event_out_of_order'},
    });
  },
);

test('applies early events when they are delivered again in order', async () => {
  const {child, sendEvent, sendEvents} = await setUpPayment();
  await sendEvent('refund');
  await sendEvent('capture');

  await sendEvents(['authorize', 'capture', 'refund']);

  expect(await listLedgerEntries(child)).toMatchObject([
    {kind: 'card_refund', amountPaise: 60_00},
    {kind: 'card_spend', status: 'posted'},
    {kind: 'topup'},
  ]);
});

test.each<{types: CardEventType[]}>([
  {types: ['capture', 'reverse']},
  {types: ['reverse', 'capture']},
  {types: ['capture', 'authorize']},
])(
  'charges a payment once when $types follow its authorization',
  async ({types}) => {
    const {child, sendEvents} = await setUpPayment();

    await sendEvents(['authorize', ...types]);

    expect(await child.getBalance()).toBe(40_00);
  },
);

test('holds the amount once when an authorization is repeated with a new eventId', async () => {
  const {child, sendEvent} = await setUpPayment();
  const original = await sendEvent('authorize');

  const repeated = await sendEvent('authorize', {eventId: 'retry'});

  expect(repeated.body).toEqual(original.body);
  expect(await child.getBalance()).toBe(40_00);
});

test('adds up partial captures that have different eventIds', async () => {
  const {child, sendEvent} = await setUpPayment();
  await sendEvent('authorize');

  await sendEvent('capture', {eventId: 'first', amountPaise: 20_00});
  await sendEvent('capture', {eventId: 'second', amountPaise: 30_00});

  expect(await child.getBalance()).toBe(50_00);
});

test('repeats a decline although its cause has ended', async () => {
  const {child, sendEvent} = await setUpPayment();
  await child.setBalance(0);
  await sendEvent('authorize');
  await child.setBalance(100_00);

  const repeated = await sendEvent('authorize', {eventId: 'retry'});

  expect(repeated.body).toMatchObject({
    status: 'declined',
    declineReason: 'Not enough balance',
  });
});

test('reports no decline reason once a declined authorization has been captured', async () => {
  const {child, sendEvent, sendEvents} = await setUpPayment();
  await child.setBalance(0);
  await sendEvents(['authorize', 'capture']);

  const response = await sendEvent('reverse');

  expect(response.body).toMatchObject({
    status: 'posted',
    declineCode: null,
    declineReason: null,
  });
});

test.each([
  {field: 'eventId', overrides: {authorizationId: 'another'}},
  {field: 'authorizationId', overrides: {eventId: 'another', amountPaise: 1}},
])(
  'refuses an $field that is reused for a different payment',
  async ({overrides}) => {
    const {sendEvent} = await setUpPayment();
    await sendEvent('authorize');

    const response = await sendEvent('authorize', overrides);

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'idempotency_key_reused'},
    });
  },
);
