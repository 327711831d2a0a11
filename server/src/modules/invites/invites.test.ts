import {HOUR_MS, type Invite} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  addChild,
  createParent,
  signIn,
  type TestMember,
} from '../../../../dev/client/testFamilies';
import {
  countStatuses,
  sendConcurrentRequests,
} from '../../../../dev/testing/concurrentRequests';
import {
  setUpTestServer,
  TEST_START_TIME,
} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let parent: TestMember;

beforeEach(async () => {
  parent = await createParent(server.url);
});

function createInvite(overrides = {}) {
  return parent.post<Invite>('/invites', {
    childName: 'Kabir',
    childDob: '2013-05-20',
    hasConsent: true,
    ...overrides,
  });
}

async function redeemCode(code: string) {
  return (await signIn(server.url)).post('/invites/redeem', {code});
}

describe('inviting', () => {
  test('issues codes of eight characters with no look-alikes', async () => {
    const responses = await sendConcurrentRequests(10, createInvite);

    expect(responses.map(({body}) => body.code)).toEqual(
      Array(10).fill(expect.stringMatching(/^(?!.*[0O1IL])[A-Z\d]{8}$/)),
    );
  });

  test.each([
    {age: 'a day under 10', childDob: '2017-03-02', status: 422},
    {age: '10 today', childDob: '2017-03-01', status: 200},
    {age: 'a day under 18', childDob: '2009-03-02', status: 200},
    {age: '18 today', childDob: '2009-03-01', status: 422},
  ])('answers $status for a child who is $age', async ({childDob, status}) => {
    expect((await createInvite({childDob})).status).toBe(status);
  });

  test('counts a birthday from midnight in India', async () => {
    server.clock.setTime('2027-03-02T00:00:00+05:30');

    expect((await createInvite({childDob: '2017-03-02'})).status).toBe(200);
  });

  test("requires the parent's consent", async () => {
    expect(await createInvite({hasConsent: false})).toMatchObject({
      status: 422,
      body: {field: 'hasConsent'},
    });
  });

  test('keeps the time of consent after the child joins', async () => {
    const {code} = await requireSuccess(createInvite());
    server.clock.advanceTime(HOUR_MS);

    await requireSuccess(redeemCode(code));

    expect(
      await server.context.database
        .selectFrom('invites')
        .select('consentedAt')
        .execute(),
    ).toEqual([{consentedAt: new Date(TEST_START_TIME)}]);
  });
});

describe('the limit of 10 children and open invites', () => {
  test('counts children and concurrent invites together', async () => {
    await addChild(parent);

    const responses = await sendConcurrentRequests(11, createInvite);

    expect(countStatuses(responses)).toEqual({200: 9, 422: 2});
  });

  test('is named in the refusal', async () => {
    await sendConcurrentRequests(10, createInvite);

    expect((await createInvite()).body).toMatchObject({
      code: 'count_limit_reached',
      message: expect.stringContaining('10 children'),
    });
  });

  test('does not count expired invites', async () => {
    await sendConcurrentRequests(10, createInvite);
    server.clock.advanceTime(48 * HOUR_MS);

    expect((await createInvite()).status).toBe(200);
  });

  test('applies to renewing an expired invite', async () => {
    const {id} = await requireSuccess(createInvite());
    server.clock.advanceTime(48 * HOUR_MS);
    await sendConcurrentRequests(10, createInvite);

    expect(await parent.post(`/invites/${id}/renew`)).toMatchObject({
      status: 422,
      body: {code: 'count_limit_reached'},
    });
  });

  test('does not apply to renewing an open invite', async () => {
    const {id} = await requireSuccess(createInvite());
    await sendConcurrentRequests(9, createInvite);

    expect((await parent.post(`/invites/${id}/renew`)).status).toBe(200);
  });
});

describe('renewing', () => {
  test('gives an expired invite another 48 hours', async () => {
    const {id} = await requireSuccess(createInvite());
    server.clock.advanceTime(72 * HOUR_MS);

    const {code} = await requireSuccess(
      parent.post<Invite>(`/invites/${id}/renew`),
    );
    server.clock.advanceTime(48 * HOUR_MS - 1);

    expect((await redeemCode(code)).status).toBe(200);
  });

  test('invalidates the previous code', async () => {
    const {id, code} = await requireSuccess(createInvite());

    await parent.post(`/invites/${id}/renew`);

    expect((await redeemCode(code)).status).toBe(422);
  });

  test('refuses an invite that was used', async () => {
    const {id, code} = await requireSuccess(createInvite());
    await redeemCode(code);

    expect((await parent.post(`/invites/${id}/renew`)).status).toBe(404);
  });

  test('refuses a child who turned 18 without joining', async () => {
    const {id} = await requireSuccess(createInvite({childDob: '2009-03-02'}));
    server.clock.advanceTime(48 * HOUR_MS);

    expect(await parent.post(`/invites/${id}/renew`)).toMatchObject({
      status: 422,
      body: {message: 'Potli is for children aged 10 to 17'},
    });
  });
});

describe('cancelling', () => {
  test('invalidates the code', async () => {
    const {id, code} = await requireSuccess(createInvite());

    await parent.delete(`/invites/${id}`);

    expect((await redeemCode(code)).status).toBe(422);
  });

  test("removes only that invite from the parent's list", async () => {
    const cancelledInvite = await requireSuccess(createInvite());
    const openInvite = await requireSuccess(createInvite({childName: 'Tara'}));

    await parent.delete(`/invites/${cancelledInvite.id}`);

    expect((await parent.getMe()).parentOverview?.invites).toEqual([
      openInvite,
    ]);
  });
});
