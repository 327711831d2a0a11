import {sql} from 'kysely';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {runGatewayAttempts} from './gatewayAttempts';

const server = setUpTestServer();

function copyCard(copyCount: number) {
  return sql`
    insert into cards (family_id, account_id, child_user_id, closed_at, next_attempt_at)
    select family_id, account_id, child_user_id, next_attempt_at, next_attempt_at
    from cards, generate_series(1, ${copyCount}::integer)
  `.execute(server.context.database);
}

test('claims 32 rows at a time when table statistics are out of date', async () => {
  const {database} = server.context;
  await server.createFamily();
  // The planner now expects one card, and then there are 51.
  await sql`analyze cards`.execute(database);
  await copyCard(50);
  const attemptRow = jest.fn().mockRejectedValue(new Error('unavailable'));

  const shouldStop = () => attemptRow.mock.calls.length > 0;

  await runGatewayAttempts(
    {...server.context, shouldStop},
    'cards',
    attemptRow,
  );

  expect(attemptRow).toHaveBeenCalledTimes(32);
});

test('attempts every due row although each attempt fails', async () => {
  await server.createFamily();
  await copyCard(50);
  const attemptRow = jest.fn().mockRejectedValue(new Error('refused'));

  await runGatewayAttempts(
    {...server.context, shouldStop: () => false},
    'cards',
    attemptRow,
  );

  expect(attemptRow).toHaveBeenCalledTimes(51);
});
