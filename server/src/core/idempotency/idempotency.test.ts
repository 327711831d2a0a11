import {randomUUID} from 'node:crypto';
import {DAY_MS, type KeyResolution} from '@potli/common';
import {signIn, type TestMember} from '../../../../dev/client/testFamilies';
import {
  countStatuses,
  sendConcurrentRequests,
} from '../../../../dev/testing/concurrentRequests';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let parent: TestMember;
let child: TestMember;
let key: string;

beforeEach(async () => {
  ({parent, child} = await server.createFamily({walletBalancePaise: 500_00}));
  key = randomUUID();
});

function sendTransfer(amountPaise: number, idempotencyKey: string) {
  return parent.post(
    '/transfers',
    {childUserId: child.id, amountPaise},
    {idempotencyKey},
  );
}

function resolveKey(idempotencyKey: string, member = parent) {
  return member.post<KeyResolution>(
    `/idempotency-keys/${idempotencyKey}/resolve`,
  );
}

describe('repeating a key', () => {
  test('posts once for 20 concurrent requests', async () => {
    const responses = await sendConcurrentRequests(20, () =>
      sendTransfer(10_00, key),
    );

    expect(countStatuses(responses)).toEqual({200: 20});
    expect(responses.map(({body}) => body)).toEqual(
      Array(20).fill(responses[0].body),
    );
    expect(await child.getBalance()).toBe(10_00);
  });

  test('is refused with another amount', async () => {
    await sendTransfer(200_00, key);

    expect(await sendTransfer(200_01, key)).toMatchObject({
      status: 409,
      body: {code: 'idempotency_key_reused'},
    });
  });

  test('is refused on another route with the same body', async () => {
    await sendTransfer(200_00, key);

    const response = await parent.post(
      '/return-transfers',
      {childUserId: child.id, amountPaise: 200_00},
      {idempotencyKey: key},
    );

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'idempotency_key_reused'},
    });
  });

  test("ignores the key's case and the order of the body's fields", async () => {
    const {body} = await sendTransfer(200_00, key);

    const replay = await parent.post(
      '/transfers',
      {amountPaise: 200_00, childUserId: child.id},
      {idempotencyKey: key.toUpperCase()},
    );

    expect(replay).toMatchObject({status: 200, body});
  });

  test('returns the original success after the wallet has emptied', async () => {
    const {body} = await sendTransfer(200_00, key);
    await sendTransfer(300_00, randomUUID());

    expect(await sendTransfer(200_00, key)).toMatchObject({status: 200, body});
  });

  test('returns the original success in a new session, years after pruning', async () => {
    const {body} = await sendTransfer(200_00, key);
    server.clock.advanceTime(1_000 * DAY_MS);
    await server.runJobs();
    parent.tokens = (await signIn(server.url, parent.phone)).tokens;

    expect(await sendTransfer(200_00, key)).toMatchObject({status: 200, body});
  });
});

describe('resolving a key', () => {
  test('returns the stored response of a completed write', async () => {
    const {body} = await sendTransfer(200_00, key);

    expect((await resolveKey(key)).body).toEqual({
      status: 'completed',
      response: {statusCode: 200, body},
    });
  });

  test('cancels an unseen key, so that its late request is refused', async () => {
    const resolution = await resolveKey(key);

    expect(resolution.body).toEqual({status: 'cancelled'});
    expect(await sendTransfer(200_00, key)).toMatchObject({
      status: 409,
      body: {code: 'idempotency_key_cancelled'},
    });
    expect(await child.getBalance()).toBe(0);
  });

  test('reports a refused write as cancelled', async () => {
    await sendTransfer(500_01, key);

    expect((await resolveKey(key)).body).toEqual({status: 'cancelled'});
  });

  test("does not return another user's response", async () => {
    await sendTransfer(200_00, key);

    expect((await resolveKey(key, child)).body).toEqual({status: 'cancelled'});
  });

  test("does not cancel another user's key", async () => {
    await resolveKey(key, child);

    expect((await sendTransfer(200_00, key)).status).toBe(200);
  });

  test('agrees with the money moved when it races the request', async () => {
    const keys = Array.from({length: 10}, () => randomUUID());

    const results = await Promise.all(
      keys.map(racedKey =>
        Promise.all([sendTransfer(1_00, racedKey), resolveKey(racedKey)]),
      ),
    );

    const completedCount = results.filter(
      ([, resolution]) => resolution.body.status === 'completed',
    ).length;
    expect(await child.getBalance()).toBe(completedCount * 1_00);
  });
});
