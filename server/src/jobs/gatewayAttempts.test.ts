import {sql} from 'kysely';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {runGatewayAttempts} from './gatewayAttempts';

const server = setUpTestServer();

test('claims eight rows at a time when table statistics are out of date', async () => {
  const {database} = server.context;
  await server.createFamily();
  // The planner now expects one card, and then there are 21.
  await sql`analyze cards`.execute(database);
  await sql`
    insert into cards (family_id, account_id, child_user_id, closed_at, next_attempt_at)
    select family_id, account_id, child_user_id, next_attempt_at, next_attempt_at
    from cards, generate_series(1, 20)
  `.execute(database);
  const attemptRow = jest.fn().mockRejectedValue(new Error('unavailable'));

  await expect(
    runGatewayAttempts(server.context, 'cards', attemptRow),
  ).rejects.toThrow('unavailable');

  expect(attemptRow).toHaveBeenCalledTimes(8);
});
