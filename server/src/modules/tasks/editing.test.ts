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
  rejectTask,
  updateDefinition,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

describe('an edit', () => {
  test('of the title keeps the due time', async () => {
    const family = await server.createFamily();
    const task = await createTask(family, {dueTime: '18:00'});

    await updateDefinition(family, task, {title: 'Read'});

    expect(await listTasks(family)).toEqual([{...task, title: 'Read'}]);
  });

  test('changes future occurrences but not a submitted one', async () => {
    const family = await server.createFamily();
    const task = await createSubmittedTask(family, {rewardPaise: 20_00});

    await updateDefinition(family, task, {rewardPaise: 5_00});
    await server.runJobs(buildInstant(TUESDAY));

    expect(await listTasks(family)).toMatchObject([
      {status: 'open', rewardPaise: 5_00},
      {status: 'submitted', rewardPaise: 20_00},
    ]);
  });

  test('to a due time that has passed applies to a daily task from tomorrow', async () => {
    const family = await server.createFamily();
    const task = await createTask(family, {dueTime: '18:00'});

    await updateDefinition(family, task, {dueTime: '08:00'});
    await server.runJobs(buildInstant(TUESDAY));

    expect(await listTasks(family)).toMatchObject([
      {occurrenceDate: TUESDAY, dueTime: '08:00'},
      {occurrenceDate: MONDAY, dueTime: '18:00'},
    ]);
  });

  test('moves the deadline of a one-time task', async () => {
    const family = await server.createFamily();
    const task = await createTask(family, {repeat: 'once'});

    await updateDefinition(family, task, {occurrenceDate: FRIDAY});
    await server.runJobs(buildInstant(FRIDAY, '12:00'));

    expect(await listTasks(family)).toMatchObject([
      {occurrenceDate: FRIDAY, status: 'open'},
    ]);
  });

  test('to a past date is refused and changes nothing', async () => {
    const family = await server.createFamily();
    const task = await createTask(family, {repeat: 'once'});

    const response = await family.parent.patch(
      `/task-definitions/${task.definitionId}`,
      {title: 'Read', occurrenceDate: '2027-02-28'},
    );

    expect(response).toMatchObject({
      status: 422,
      body: {field: 'occurrenceDate'},
    });
    expect(await listTasks(family)).toEqual([task]);
  });

  test('of a submitted one-time task is refused, since it would change nothing', async () => {
    const family = await server.createFamily();
    const task = await createSubmittedTask(family, {repeat: 'once'});

    const response = await family.parent.patch(
      `/task-definitions/${task.definitionId}`,
      {rewardPaise: 50_00},
    );

    expect(response.status).toBe(422);
    expect(await listNotificationValues(family.child, 'task_updated')).toEqual(
      [],
    );
  });

  test.each(['daily', 'once'] as const)(
    'of a daily task notifies the child when repeat is %s',
    async repeat => {
      const family = await server.createFamily();
      const task = await createTask(family);

      await updateDefinition(family, task, {
        title: 'Read',
        rewardPaise: 5_00,
        repeat,
      });

      expect(
        await listNotificationValues(family.child, 'task_updated'),
      ).toEqual([{title: 'Read', amountPaise: 5_00}]);
    },
  );
});

describe('an edit of a rejected one-time task', () => {
  test('applies its new reward and later due date', async () => {
    const family = await server.createFamily();
    const task = await rejectTask(
      family,
      await createSubmittedTask(family, {repeat: 'once'}),
    );

    await updateDefinition(family, task, {
      rewardPaise: 50_00,
      occurrenceDate: FRIDAY,
    });
    await server.runJobs(buildInstant(FRIDAY, '12:00'));

    expect(await listTasks(family)).toMatchObject([
      {status: 'rejected', rewardPaise: 50_00, occurrenceDate: FRIDAY},
    ]);
  });

  test('keeps the resubmission deadline after the due date has passed', async () => {
    const family = await server.createFamily();
    const task = await rejectTask(
      family,
      await createSubmittedTask(family, {repeat: 'once'}),
    );
    server.clock.setTime(buildInstant(TUESDAY, '12:00'));

    await updateDefinition(family, task, {
      title: 'Read',
      occurrenceDate: MONDAY,
    });

    expect(await listTasks(family)).toEqual([{...task, title: 'Read'}]);
  });
});

describe('a change of repeat', () => {
  test('to once ends the daily occurrences', async () => {
    const family = await server.createFamily();
    const task = await createTask(family, {repeat: 'daily'});

    await updateDefinition(family, task, {
      repeat: 'once',
      occurrenceDate: FRIDAY,
    });
    await server.runJobs(buildInstant(TUESDAY));

    expect(await listTasks(family)).toMatchObject([
      {repeat: 'once', occurrenceDate: FRIDAY},
    ]);
  });

  test("to daily replaces today's open occurrence", async () => {
    const family = await server.createFamily();
    const task = await createTask(family, {repeat: 'once'});

    await updateDefinition(family, task, {repeat: 'daily'});

    expect(await listTasks(family)).toMatchObject([
      {repeat: 'daily', occurrenceDate: MONDAY},
    ]);
  });

  test("to daily starts tomorrow when today's occurrence is submitted", async () => {
    const family = await server.createFamily();
    const task = await createSubmittedTask(family, {repeat: 'once'});

    await updateDefinition(family, task, {repeat: 'daily'});

    expect(await listTasks(family)).toMatchObject([
      {occurrenceDate: TUESDAY, status: 'open'},
      {occurrenceDate: MONDAY, status: 'submitted'},
    ]);
  });

  test('to daily outlasts the approval of the one-time occurrence', async () => {
    const family = await server.createFamily({walletBalancePaise: 20_00});
    const task = await createSubmittedTask(family, {repeat: 'once'});
    await updateDefinition(family, task, {repeat: 'daily'});

    await approveTask(family, task);
    await server.runJobs(buildInstant(FRIDAY));

    expect(await listTasks(family, 'actionable')).toMatchObject([
      {occurrenceDate: FRIDAY},
    ]);
  });

  test("to once is refused for today when today's occurrence is approved", async () => {
    const family = await server.createFamily({walletBalancePaise: 20_00});
    const task = await approveTask(family, await createSubmittedTask(family));

    const response = await family.parent.patch(
      `/task-definitions/${task.definitionId}`,
      {repeat: 'once', occurrenceDate: MONDAY},
    );

    expect(response).toMatchObject({
      status: 422,
      body: {field: 'occurrenceDate'},
    });
  });

  test('leaves a rejected occurrence resubmittable', async () => {
    const family = await server.createFamily();
    const task = await rejectTask(
      family,
      await createSubmittedTask(family, {repeat: 'once'}),
    );
    await updateDefinition(family, task, {repeat: 'daily'});

    const response = await family.child.post(`/tasks/${task.id}/submit`);

    expect(response).toMatchObject({status: 200, body: {status: 'submitted'}});
  });
});
