import {type TestFamily} from '../../../../dev/client/testFamilies';
import {listNotificationValues} from '../../../../dev/testing/features/accounts';
import {
  buildInstant,
  MONDAY,
  TUESDAY,
} from '../../../../dev/testing/features/dates';
import {
  approveTask,
  buildTask,
  createSubmittedTask,
  createTask,
  listTasks,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

test('creates an open occurrence due today at 23:59 by default', async () => {
  const family = await server.createFamily();

  const task = await createTask(family);

  expect(task).toMatchObject({
    status: 'open',
    occurrenceDate: MONDAY,
    dueTime: '23:59',
  });
});

test('notifies the child of a new task', async () => {
  const family = await server.createFamily();

  await createTask(family, {title: 'Read', rewardPaise: 5_00});

  expect(await listNotificationValues(family.child, 'task_created')).toEqual([
    {title: 'Read', amountPaise: 5_00},
  ]);
});

test.each([
  {name: 'a reward of ₹1', fields: {rewardPaise: 1_00}},
  {name: 'a title of 60 letters', fields: {title: 'a'.repeat(60)}},
  {name: 'a title of 60 emoji', fields: {title: '🌱'.repeat(60)}},
  {name: "today's date", fields: {occurrenceDate: MONDAY}},
])('accepts $name', async ({fields}) => {
  const family = await server.createFamily();

  const task = await createTask(family, {repeat: 'once', ...fields});

  expect(task).toMatchObject(fields);
});

test.each([
  {fields: {rewardPaise: 99}, message: 'Enter at least ₹1'},
  {fields: {title: 'a'.repeat(61)}, message: 'Use at most 60 characters'},
  {fields: {title: ' '}, message: 'Enter a title'},
  {
    fields: {occurrenceDate: '2027-02-28'},
    message: 'That date has already passed',
  },
  {fields: {dueTime: '09:59'}, message: 'That time has already passed today'},
])('refuses a one-time task with "$message"', async ({fields, message}) => {
  const family = await server.createFamily();

  const response = await family.parent.post(
    '/tasks',
    buildTask(family, {repeat: 'once', ...fields}),
  );

  expect(response).toMatchObject({status: 422, body: {message}});
});

describe('a daily task created after its due time', () => {
  test('starts tomorrow, with one occurrence', async () => {
    const family = await server.createFamily();
    await createTask(family, {dueTime: '08:00'});

    await server.runJobs(buildInstant(TUESDAY));

    expect(await listTasks(family)).toMatchObject([
      {occurrenceDate: TUESDAY, status: 'open'},
    ]);
  });

  test('cannot be submitted today', async () => {
    const family = await server.createFamily();
    const task = await createTask(family, {dueTime: '08:00'});

    const response = await family.child.post(`/tasks/${task.id}/submit`);

    expect(response).toMatchObject({
      status: 422,
      body: {code: 'task_not_started'},
    });
  });
});

describe('the limit of 50 active tasks', () => {
  async function createTasks(family: TestFamily, taskCount: number) {
    for (let index = 0; index < taskCount; index++) {
      await createTask(family);
    }
  }

  test('refuses the 51st task and names the limit', async () => {
    const family = await server.createFamily();
    await createTasks(family, 50);

    const response = await family.parent.post('/tasks', buildTask(family));

    expect(response).toMatchObject({
      status: 422,
      body: {
        code: 'count_limit_reached',
        message: expect.stringContaining('50'),
      },
    });
  });

  test('excludes approved and expired one-time tasks', async () => {
    const family = await server.createFamily({walletBalancePaise: 20_00});
    await approveTask(
      family,
      await createSubmittedTask(family, {repeat: 'once'}),
    );
    await createTask(family, {repeat: 'once', dueTime: '11:00'});
    await server.runJobs(buildInstant(MONDAY, '12:00'));
    await createTasks(family, 49);

    const response = await family.parent.post('/tasks', buildTask(family));

    expect(response.status).toBe(200);
  });
});
