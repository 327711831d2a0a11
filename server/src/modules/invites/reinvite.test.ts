import {DAY_MS, type Invite} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {signIn, type TestFamily} from '../../../../dev/client/testFamilies';
import {countStatuses} from '../../../../dev/testing/concurrentRequests';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

function reinviteChild({parent, child}: TestFamily) {
  return requireSuccess(parent.post<Invite>(`/children/${child.id}/reinvite`));
}

test('signs the child out of every phone', async () => {
  const family = await server.createFamily();
  const otherDevice = await signIn(server.url, family.child.phone);

  await reinviteChild(family);

  expect((await family.child.get('/me')).status).toBe(401);
  expect((await otherDevice.get('/me')).status).toBe(401);
});

test('unlinks the previous number from the account', async () => {
  const family = await server.createFamily();

  await reinviteChild(family);

  const previousPhone = await signIn(server.url, family.child.phone);
  expect((await previousPhone.get('/me')).body).toMatchObject({
    user: null,
    account: null,
  });
});

test('gives the new number the existing account', async () => {
  const family = await server.createFamily({childBalancePaise: 120_00});
  const {code} = await reinviteChild(family);
  const newPhone = await signIn(server.url, '9876543210');

  await newPhone.post('/invites/redeem', {code});

  expect((await newPhone.get('/me')).body).toMatchObject({
    user: {id: family.child.id, phone: '+919876543210'},
    account: {balancePaise: 120_00},
    childOverview: {savingsJars: [{isPrimary: true}]},
  });
});

test('keeps a lost phone signed out when its number joins again', async () => {
  const family = await server.createFamily();
  const {code} = await reinviteChild(family);
  const newDevice = await signIn(server.url, family.child.phone);

  await requireSuccess(newDevice.post('/invites/redeem', {code}));

  expect((await family.child.get('/me')).status).toBe(401);
});

test('closes the card at the issuer and issues another', async () => {
  const issueCard = jest.spyOn(server.cardIssuer, 'issueCard');
  const family = await server.createFamily();
  await server.runJobs();

  await reinviteChild(family);
  await server.runJobs();

  const issuedCardIds = issueCard.mock.calls.map(([cardId]) => cardId);
  expect(new Set(issuedCardIds).size).toBe(2);
  expect([...server.cardIssuer.closedCardIds]).toEqual([issuedCardIds[0]]);
});

test('invalidates the code of an earlier re-invite', async () => {
  const family = await server.createFamily();
  const {code} = await reinviteChild(family);
  const newPhone = await signIn(server.url);

  await reinviteChild(family);

  expect((await newPhone.post('/invites/redeem', {code})).status).toBe(422);
});

test('lets a member who has turned 18 join again with a renewed code', async () => {
  const family = await server.createFamily();
  const {parent, child} = family;
  await requireSuccess(
    parent.put(`/children/${child.id}`, {name: 'Kabir', dob: '2009-03-02'}),
  );
  server.clock.advanceTime(DAY_MS);
  const {id} = await reinviteChild(family);
  const {code} = await requireSuccess(
    parent.post<Invite>(`/invites/${id}/renew`),
  );
  const newPhone = await signIn(server.url);

  const response = await newPhone.post('/invites/redeem', {code});

  expect(response).toMatchObject({status: 200, body: {id: child.id}});
});

test('links a number to one child when it redeems two codes at once', async () => {
  const invites = [
    await reinviteChild(await server.createFamily()),
    await reinviteChild(await server.createFamily()),
  ];
  const newPhone = await signIn(server.url);

  const responses = await Promise.all(
    invites.map(({code}) => newPhone.post('/invites/redeem', {code})),
  );

  expect(countStatuses(responses)).toEqual({200: 1, 409: 1});
});
