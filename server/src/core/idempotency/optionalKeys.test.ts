import {randomUUID} from 'node:crypto';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

const CREATIONS = [
  ['/tasks', 'parent', {title: 'Sweep', rewardPaise: 10_00, repeat: 'daily'}],
  ['/savings-jars', 'child', {goalName: 'Bicycle'}],
  ['/money-requests', 'child', {amountPaise: 10_00, reason: 'Bus'}],
] as const;

test.each(CREATIONS)(
  'POST %s repeated with one key returns the first resource',
  async (path, role, fields) => {
    const family = await server.createFamily();
    const body = {...fields, childUserId: family.child.id};
    const options = {idempotencyKey: randomUUID()};
    const first = await family[role].post(path, body, options);

    const second = await family[role].post(path, body, options);

    expect(second).toMatchObject({status: 200, body: first.body});
  },
);

test.each(CREATIONS)('POST %s needs no key', async (path, role, fields) => {
  const family = await server.createFamily();

  const response = await server.app.inject({
    method: 'POST',
    url: path,
    headers: {authorization: `Bearer ${family[role].tokens.accessToken}`},
    body: {...fields, childUserId: family.child.id},
  });

  expect(response.statusCode).toBe(200);
});
