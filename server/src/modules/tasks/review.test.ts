import type {TestFamily} from '../../../../dev/client/testFamilies';
import {countStatuses} from '../../../../dev/testing/concurrentRequests';
import {
  getChildOverview,
  listApprovals,
  listLedgerEntries,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {
  buildInstant,
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  SUNDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../dev/testing/features/dates';
import {
  approveTask,
  createSubmittedTask,
  createTask,
  listTasks,
  rejectTask,
  submitTask,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

describe('submission', () => {
  test('adds the task to the approvals without paying', async () => {
    const family = await server.createFamily({walletBalancePaise: 100_00});

    const task = await createSubmittedTask(family);

    expect(await listApprovals(family.parent)).toMatchObject([
      {kind: 'task', id: task.id, amountPaise: 20_00},
    ]);
    expect(await family.child.getBalance()).toBe(0);
  });

  test('notifies the parent once when it is repeated', async () => {
    const family = await server.createFamily();
    const task = await createSubmittedTask(family);

    const response = await family.child.post(`/tasks/${task.id}/submit`);

    expect(response.status).toBe(409);
    expect(
      await listNotificationValues(family.parent, 'task_submitted'),
    ).toEqual([{title: task.title, amountPaise: 20_00}]);
  });

  test.each([
    {time: '18:00:59', expectedStatus: 200},
    {time: '18:01:00', expectedStatus: 409},
  ])(
    'at $time of a task due at 18:00 gets $expectedStatus before any job runs',
    async ({time, expectedStatus}) => {
      const family = await server.createFamily();
      const task = await createTask(family, {dueTime: '18:00'});
      server.clock.setTime(buildInstant(MONDAY, time));

      const response = await family.child.post(`/tasks/${task.id}/submit`);

      expect(response.status).toBe(expectedStatus);
    },
  );

  test('is accepted before the due date of a one-time task', async () => {
    const family = await server.createFamily();
    const task = await createTask(family, {
      repeat: 'once',
      occurrenceDate: FRIDAY,
    });

    const submittedTask = await submitTask(family, task);

    expect(submittedTask.status).toBe('submitted');
  });
});

describe('approval', () => {
  test('pays the reward from the wallet', async () => {
    const family = await server.createFamily({walletBalancePaise: 100_00});
    const task = await createSubmittedTask(family, {rewardPaise: 20_00});

    await approveTask(family, task);

    expect(await family.parent.getBalance()).toBe(80_00);
    expect(await listLedgerEntries(family.child)).toMatchObject([
      {kind: 'reward', amountPaise: 20_00, note: task.title},
    ]);
  });

  test('notifies the child', async () => {
    const family = await server.createFamily({walletBalancePaise: 100_00});
    const task = await createSubmittedTask(family, {rewardPaise: 20_00});

    await approveTask(family, task);

    expect(await listNotificationValues(family.child, 'task_approved')).toEqual(
      [{title: task.title, amountPaise: 20_00}],
    );
  });

  test('pays once for two concurrent requests with different keys', async () => {
    const family = await server.createFamily({walletBalancePaise: 100_00});
    const task = await createSubmittedTask(family);
    const path = `/tasks/${task.id}/approve`;

    const responses = await Promise.all([
      family.parent.post(path),
      family.parent.post(path),
    ]);

    expect(countStatuses(responses)).toEqual({200: 1, 409: 1});
    expect(await family.child.getBalance()).toBe(20_00);
  });

  test('is refused with the shortfall, and the task stays submitted', async () => {
    const family = await server.createFamily({walletBalancePaise: 19_99});
    const task = await createSubmittedTask(family, {rewardPaise: 20_00});

    const response = await family.parent.post(`/tasks/${task.id}/approve`);

    expect(response).toMatchObject({
      status: 422,
      body: {code: 'insufficient_balance', shortfallPaise: 1},
    });
    expect(await listTasks(family)).toMatchObject([{status: 'submitted'}]);
  });

  test('pays for a task that was not submitted', async () => {
    const family = await server.createFamily({walletBalancePaise: 100_00});

    await approveTask(family, await createTask(family));

    expect(await family.child.getBalance()).toBe(20_00);
  });

  test('pays on Wednesday for a task submitted on Monday', async () => {
    const family = await server.createFamily({walletBalancePaise: 100_00});
    const task = await createSubmittedTask(family);
    await server.runJobs(buildInstant(WEDNESDAY, '21:00'));

    await approveTask(family, task);

    expect(await family.child.getBalance()).toBe(20_00);
  });

  test('cannot be followed by a rejection', async () => {
    const family = await server.createFamily({walletBalancePaise: 100_00});
    const task = await approveTask(family, await createSubmittedTask(family));

    const response = await family.parent.post(`/tasks/${task.id}/reject`, {
      reason: 'Not done',
    });

    expect(response.status).toBe(409);
  });
});

describe('a task due at 18:00 and rejected at 19:00', () => {
  async function createRejectedTask(family: TestFamily) {
    const task = await createSubmittedTask(family, {
      repeat: 'once',
      dueTime: '18:00',
    });
    server.clock.setTime(buildInstant(MONDAY, '19:00'));
    return rejectTask(family, task, 'Two pots are dry');
  }

  test('stays rejected, with its reason', async () => {
    const family = await server.createFamily();
    await createRejectedTask(family);

    await server.runJobs(buildInstant(MONDAY, '19:01'));

    expect(await listTasks(family, 'actionable')).toMatchObject([
      {status: 'rejected', rejectReason: 'Two pots are dry'},
    ]);
  });

  test("reaches the child's notifications with its reason", async () => {
    const family = await server.createFamily();

    const {title} = await createRejectedTask(family);

    expect(await listNotificationValues(family.child, 'task_rejected')).toEqual(
      [{title, reason: 'Two pots are dry'}],
    );
  });

  test('can be resubmitted until the end of the next day', async () => {
    const family = await server.createFamily();
    const task = await createRejectedTask(family);
    await server.runJobs(buildInstant(TUESDAY, '23:59:59'));

    const resubmittedTask = await submitTask(family, task);

    expect(resubmittedTask).toMatchObject({
      status: 'submitted',
      rejectReason: null,
    });
  });

  test('expires when the next day ends', async () => {
    const family = await server.createFamily();
    await createRejectedTask(family);

    await server.runJobs(buildInstant(WEDNESDAY));

    expect(await listTasks(family)).toMatchObject([{status: 'expired'}]);
  });
});

test("counts a reward in the week's earnings by its approval date", async () => {
  const family = await server.createFamily({walletBalancePaise: 100_00});
  const firstTask = await createSubmittedTask(family, {rewardPaise: 20_00});
  const secondTask = await createSubmittedTask(family, {rewardPaise: 30_00});
  server.clock.setTime(buildInstant(SUNDAY, '23:59'));
  await approveTask(family, firstTask);
  server.clock.setTime(buildInstant(NEXT_MONDAY));
  await approveTask(family, secondTask);

  const {taskSummary} = await getChildOverview(family);

  expect(taskSummary.weekEarnedPaise).toBe(30_00);
});
