import {MINUTE_MS, type CardDetails} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  getChildOverview,
  setAccountStatus,
} from '../../../../dev/testing/features/accounts';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {setUpTestServer} from '../../../../dev/testing/testServer';

// The outages in this file are logged as errors.
const server = setUpTestServer({logLevel: 'silent'});
const issuer = new CardEventClient(server);

test("shows only the last four digits of the card's number in the overview", async () => {
  const family = await server.createFamily();
  await server.runJobs();
  const {number} = await requireSuccess(
    family.child.get<CardDetails>('/card/details'),
  );

  const overview = await getChildOverview(family);

  expect(overview.cardLastFour).toBe(number.slice(-4));
  expect(JSON.stringify(overview)).not.toContain(number);
});

test('forbids caching of the card details', async () => {
  const {child} = await server.createFamily();
  await server.runJobs();

  const response = await child.get('/card/details');

  expect(response.status).toBe(200);
  expect(response.headers.get('cache-control')).toContain('no-store');
});

test('refuses the card details of a frozen account', async () => {
  const family = await server.createFamily();
  await server.runJobs();
  await setAccountStatus(family, 'frozen');

  const response = await family.child.get('/card/details');

  expect(response).toMatchObject({status: 422, body: {code: 'account_frozen'}});
});

test('lets a child join without a card during an issuer outage', async () => {
  server.cardIssuer.isAvailable = false;

  const {child} = await server.createFamily();
  await server.runJobs();

  expect(await child.getMe()).toMatchObject({
    user: {role: 'child'},
    childOverview: {cardLastFour: null},
  });
  expect(await child.get('/card/details')).toMatchObject({
    status: 422,
    body: {code: 'card_not_issued'},
  });
});

test('issues the card when an outage ends', async () => {
  server.cardIssuer.isAvailable = false;
  const family = await server.createFamily();
  await server.runJobs();
  server.cardIssuer.isAvailable = true;

  server.clock.advanceTime(MINUTE_MS);
  await server.runJobs();

  expect((await getChildOverview(family)).cardLastFour).toMatch(/^\d{4}$/);
});

test('answers 503 for the details of an issued card during an outage', async () => {
  const {child} = await server.createFamily();
  await server.runJobs();
  server.cardIssuer.isAvailable = false;

  const response = await child.get('/card/details');

  expect(response.status).toBe(503);
});

test('declines a replaced card before the issuer has closed it', async () => {
  const {parent, child} = await server.createFamily({
    childBalancePaise: 100_00,
  });
  const authorization = await issuer.buildAuthorization(child, 10_00);
  server.cardIssuer.isAvailable = false;
  await requireSuccess(parent.post(`/children/${child.id}/reinvite`));

  const response = await issuer.sendEvent('authorize', authorization);

  expect(response.body).toMatchObject({
    status: 'declined',
    declineCode: 'card_closed',
  });
});

test("closes a deleted child's card at the issuer", async () => {
  const {parent, child} = await server.createFamily();
  await server.runJobs();
  const {cardId} = await issuer.buildAuthorization(child, 10_00);

  await parent.delete(`/children/${child.id}`);
  await server.runJobs();

  expect([...server.cardIssuer.closedCardIds]).toEqual([cardId]);
});
