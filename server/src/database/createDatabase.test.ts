import {sql} from 'kysely';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {waitUntil} from '../../tests/support/waitUntil';

const server = setUpTestServer();

function insertEvent(database) {
  return database
    .insertInto('rateLimitEvents')
    .values({key: 'key', createdAt: new Date()})
    .execute();
}

function listEvents() {
  return server.context.database
    .selectFrom('rateLimitEvents')
    .selectAll()
    .execute();
}

test('a failed statement rolls back the statements that were pipelined with it', async () => {
  const transaction = server.context.database.runPipelinedTransaction(
    'read committed',
    database =>
      Promise.all([
        insertEvent(database),
        sql`select 1 / 0`.execute(database),
        insertEvent(database),
      ]),
  );

  await expect(transaction).rejects.toThrow('division by zero');
  expect(await listEvents()).toEqual([]);
});

test('a failed final statement rolls back the transaction', async () => {
  const transaction = server.context.database.runPipelinedTransaction(
    'read committed',
    async (database, finalStatements) => {
      await insertEvent(database);
      finalStatements.push(sql`select 1 / ${0}`);
    },
  );

  await expect(transaction).rejects.toThrow('division by zero');
  expect(await listEvents()).toEqual([]);
});

test('a failed transaction refuses a later statement', async () => {
  let failedTransaction;
  await expect(
    server.context.database.runPipelinedTransaction(
      'read committed',
      async database => {
        failedTransaction = database;
        await sql`select 1 / 0`.execute(database);
      },
    ),
  ).rejects.toThrow();

  await expect(insertEvent(failedTransaction)).rejects.toThrow('destroyed');
});

test('a write sees the balance that the previous holder of the lock committed', async () => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  const {database} = server.context;
  let transfer;

  await database.transaction().execute(async lockHolder => {
    await sql`select from families for no key update`.execute(lockHolder);
    transfer = parent.post('/transfers', {
      childUserId: child.id,
      amountPaise: 100_00,
    });
    await waitUntil(async () => {
      const {rows} =
        await sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
          database,
        );
      return rows.length;
    });
    await sql`update accounts set balance_paise = 0`.execute(lockHolder);
  });

  expect((await transfer).body.code).toBe('insufficient_balance');
});
