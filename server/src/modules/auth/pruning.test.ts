import {DAY_MS, MINUTE_MS} from '@potli/common';
import {ApiClient, requireSuccess} from '../../../../dev/client/ApiClient';
import {signIn} from '../../../../dev/client/testFamilies';
import {setUpTestServer} from '../../../../dev/testing/testServer';
import type {Tables} from '../../database/tables';

const server = setUpTestServer();

function listRows(table: keyof Tables) {
  return server.context.database.selectFrom(table).selectAll().execute();
}

test.each([
  {table: 'otpCodes', ageMs: 5 * MINUTE_MS - 1, rowCount: 1},
  {table: 'otpCodes', ageMs: 5 * MINUTE_MS, rowCount: 0},
  {table: 'rateLimitEvents', ageMs: DAY_MS - 1, rowCount: 3},
  {table: 'rateLimitEvents', ageMs: DAY_MS, rowCount: 0},
] as const)(
  'leaves $rowCount rows in $table $ageMs ms after a code request',
  async ({table, ageMs, rowCount}) => {
    await requireSuccess(
      new ApiClient(server.url).post('/auth/otp/request', {
        phone: '9876543210',
      }),
    );
    server.clock.advanceTime(ageMs);

    await server.runJobs();

    expect(await listRows(table)).toHaveLength(rowCount);
  },
);

test('deletes a session that was idle for 60 days', async () => {
  await signIn(server.url);
  server.clock.advanceTime(60 * DAY_MS);

  await server.runJobs();

  expect(await listRows('sessions')).toEqual([]);
  expect(await listRows('sessionTokens')).toEqual([]);
});

test('deletes only the expired tokens of a session in use', async () => {
  const client = await signIn(server.url);
  server.clock.advanceTime(59 * DAY_MS);
  await requireSuccess(client.get('/me'));
  server.clock.advanceTime(59 * DAY_MS);

  await server.runJobs();

  expect(await listRows('sessionTokens')).toHaveLength(1);
  expect((await client.get('/me')).status).toBe(200);
});
