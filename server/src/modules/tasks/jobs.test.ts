import {listNotificationValues} from '../../../../dev/testing/features/accounts';
import {
  buildInstant,
  FRIDAY,
  MONDAY,
  TUESDAY,
} from '../../../../dev/testing/features/dates';
import {
  approveTask,
  createSubmittedTask,
  createTask,
  listTasks,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

test('creates exactly one open occurrence at midnight after an approval', async () => {
  const family = await server.createFamily({walletBalancePaise: 100_00});
  await approveTask(family, await createSubmittedTask(family));
  server.clock.setTime(buildInstant(TUESDAY));

  await Promise.all([server.runJobs(), server.runJobs()]);

  expect(await listTasks(family)).toMatchObject([
    {occurrenceDate: TUESDAY, status: 'open', rewardPaise: 20_00},
    {occurrenceDate: MONDAY, status: 'approved'},
  ]);
});

test('neither creates nor expires an occurrence before midnight', async () => {
  const family = await server.createFamily();
  await createTask(family);

  await server.runJobs(buildInstant(MONDAY, '23:59:59'));

  expect(await listTasks(family)).toMatchObject([
    {occurrenceDate: MONDAY, status: 'open'},
  ]);
});

test("creates only today's occurrence after downtime", async () => {
  const family = await server.createFamily();
  await createTask(family);

  await server.runJobs(buildInstant(FRIDAY, '09:00'));

  expect(await listTasks(family)).toMatchObject([
    {occurrenceDate: FRIDAY, status: 'open'},
    {occurrenceDate: MONDAY, status: 'expired'},
  ]);
});

test('expires a one-time task without repeating it', async () => {
  const family = await server.createFamily();
  await createTask(family, {repeat: 'once'});

  await server.runJobs(buildInstant(TUESDAY));

  expect(await listTasks(family)).toMatchObject([{status: 'expired'}]);
});

test('notifies parent and child once of an expired task', async () => {
  const family = await server.createFamily();
  const {title} = await createTask(family, {dueTime: '18:00'});

  await server.runJobs(buildInstant(MONDAY, '18:01'));
  await server.runJobs(buildInstant(MONDAY, '18:02'));

  for (const member of [family.parent, family.child]) {
    expect(await listNotificationValues(member, 'task_expired')).toMatchObject([
      {title},
    ]);
  }
});
