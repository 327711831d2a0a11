import {
  listApprovals,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {
  buildInstant,
  MONDAY,
  NEXT_MONDAY,
  NEXT_TUESDAY,
  TUESDAY,
} from '../../../../dev/testing/features/dates';
import {
  approveTask,
  createSubmittedTask,
  createTask,
  deleteDefinition,
  listTasks,
  rejectTask,
  submitTask,
  updateDefinition,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let family;

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 500_00});
});

/** Submits and approves every occurrence that allows it, and returns the child's balance. */
async function collectAllRewards() {
  for (const {id} of await listTasks(family)) {
    await family.child.post(`/tasks/${id}/submit`);
    await family.parent.post(`/tasks/${id}/approve`);
  }
  return family.child.getBalance();
}

function approveAll(tasks) {
  return family.parent.post('/task-approvals', {
    taskIds: tasks.map(task => task.id),
  });
}

function unsubmitTask(task) {
  return family.child.post(`/tasks/${task.id}/unsubmit`);
}

describe('the same work is paid once', () => {
  test('when a submitted one-time task is made daily and one-time again', async () => {
    const task = await createSubmittedTask(family, {
      repeat: 'once',
      rewardPaise: 100_00,
    });
    await updateDefinition(family, task, {repeat: 'daily'});
    await updateDefinition(family, task, {repeat: 'once'});

    expect(await collectAllRewards()).toBe(100_00);
  });

  test('when a daily task that was paid today is made one-time and daily again', async () => {
    const task = await approveTask(family, await createSubmittedTask(family));
    await updateDefinition(family, task, {repeat: 'once'});
    await updateDefinition(family, task, {repeat: 'daily'});

    expect(await collectAllRewards()).toBe(20_00);
  });
});

describe('a rejected daily task that is made one-time', () => {
  let task;

  beforeEach(async () => {
    task = await rejectTask(family, await createSubmittedTask(family));
    await updateDefinition(family, task, {repeat: 'once'});
  });

  test('is listed once, also after the edit is repeated', async () => {
    await updateDefinition(family, task, {repeat: 'once'});

    expect(await listTasks(family)).toMatchObject([
      {id: task.id, status: 'rejected'},
    ]);
  });

  test('leaves nothing to do when it is deleted', async () => {
    await deleteDefinition(family, task);

    expect(await listTasks(family, 'actionable')).toEqual([]);
  });
});

describe.each(['daily', 'once'])('a rejected %s task of ₹50', repeat => {
  test.each([
    [{rewardPaise: 80_00}, 80_00],
    [{rewardPaise: 5_00}, 50_00],
    [{rewardPaise: 5_00, isLowerRewardConfirmed: true}, 5_00],
  ])('changed by %j pays %i paise', async (change, expectedPaise) => {
    const task = await rejectTask(
      family,
      await createSubmittedTask(family, {repeat, rewardPaise: 50_00}),
    );

    await updateDefinition(family, task, change);

    expect(await collectAllRewards()).toBe(expectedPaise);
  });
});

test('the child is told what rejected work really pays', async () => {
  const task = await rejectTask(
    family,
    await createSubmittedTask(family, {repeat: 'once', rewardPaise: 50_00}),
  );

  await updateDefinition(family, task, {rewardPaise: 5_00});

  expect(
    await listNotificationValues(family.child, 'task_updated'),
  ).toMatchObject([{amountPaise: 50_00}]);
});

describe('approving several tasks', () => {
  let tasks;

  beforeEach(async () => {
    tasks = [
      await createSubmittedTask(family),
      await createSubmittedTask(family),
      await createSubmittedTask(family),
    ];
  });

  test('pays nothing if the wallet is short of the total', async () => {
    await family.parent.setBalance(50_00);

    expect((await approveAll(tasks)).body.shortfallPaise).toBe(10_00);
    expect(await family.child.getBalance()).toBe(0);
  });

  test('pays only those listed, each once', async () => {
    await approveAll([tasks[0], tasks[1], tasks[1]]);

    expect(await family.child.getBalance()).toBe(40_00);
  });

  test('pays nothing if one has been undone', async () => {
    await unsubmitTask(tasks[2]);

    expect((await approveAll(tasks)).status).toBe(409);
    expect(await family.child.getBalance()).toBe(0);
  });
});

test.each([
  [NEXT_MONDAY, 200],
  [NEXT_TUESDAY, 409],
])(
  "approving Monday's missed task on %s answers %i",
  async (date, expectedStatus) => {
    const task = await createTask(family, {repeat: 'once'});
    await server.runJobs(buildInstant(date, '12:00'));

    expect((await family.parent.post(`/tasks/${task.id}/approve`)).status).toBe(
      expectedStatus,
    );
  },
);

describe('undoing a submission', () => {
  test('counts as never submitted, so the current reward applies', async () => {
    const task = await createSubmittedTask(family);
    await updateDefinition(family, task, {rewardPaise: 5_00});

    expect((await unsubmitTask(task)).body).toMatchObject({
      status: 'open',
      rewardPaise: 5_00,
    });
  });

  test('of a second try restores the rejection', async () => {
    const task = await submitTask(
      family,
      await rejectTask(family, await createSubmittedTask(family), 'Still dry'),
    );

    expect((await unsubmitTask(task)).body).toMatchObject({
      status: 'rejected',
      rejectReason: 'Still dry',
    });
  });

  test('is refused once a parent has acted', async () => {
    expect(
      (
        await unsubmitTask(
          await approveTask(family, await createSubmittedTask(family)),
        )
      ).status,
    ).toBe(409);
  });
});

test('an approval says which day it is for, and that it is a second try', async () => {
  const task = await rejectTask(family, await createSubmittedTask(family));
  server.clock.setTime(buildInstant(TUESDAY, '12:00'));

  await submitTask(family, task);

  expect(await listApprovals(family.parent)).toMatchObject([
    {occurrenceDate: MONDAY, isResubmission: true},
  ]);
});
