import {listDates} from '@potli/common';
import {addChild} from '../../../../dev/client/testFamilies';
import {listNotificationValues} from '../../../../dev/testing/features/accounts';
import {
  buildInstant,
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  THURSDAY,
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
  updateDefinition,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let family;

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 500_00});
});

/** Runs each of `dayCount` days from Monday, and submits whatever is due. Returns the last submitted task. */
async function completeDays(dayCount) {
  let lastTask;
  for (const date of listDates(MONDAY, dayCount)) {
    await server.runJobs(buildInstant(date, '12:00'));
    for (const task of (await listTasks(family, 'actionable')).filter(
      ({occurrenceDate}) => occurrenceDate === date,
    )) {
      lastTask = await submitTask(family, task);
    }
  }
  return lastTask;
}

function savePause(startsOn, endsOn) {
  return family.parent.put(`/children/${family.child.id}/task-pause`, {
    startsOn,
    endsOn,
  });
}

describe('a Monday, Wednesday and Friday task that is done for eight days', () => {
  let lastTask;

  beforeEach(async () => {
    await createTask(family, {weekdays: [1, 3, 5]});
    lastTask = await completeDays(8);
  });

  test('has a streak of 4', () => {
    expect(lastTask.streakDayCount).toBe(4);
  });

  test('has no occurrence on the other days', async () => {
    expect((await listTasks(family)).map(task => task.occurrenceDate)).toEqual([
      NEXT_MONDAY,
      FRIDAY,
      WEDNESDAY,
      MONDAY,
    ]);
  });
});

test('a weekend task that is created on Monday starts on Saturday', async () => {
  expect((await createTask(family, {weekdays: [6, 7]})).occurrenceDate).toBe(
    '2027-03-06',
  );
});

test("removing today's weekday removes its open occurrence", async () => {
  await updateDefinition(family, await createTask(family), {weekdays: [3]});

  expect(await listTasks(family)).toMatchObject([{occurrenceDate: WEDNESDAY}]);
});

test('one request creates the task for siblings too', async () => {
  const sibling = await addChild(family.parent);

  await createTask(family, {icon: 'bed', siblingUserIds: [sibling.id]});

  expect(await listTasks({child: sibling})).toMatchObject([{icon: 'bed'}]);
});

describe('a pause', () => {
  test('of three days keeps the streak', async () => {
    await createTask(family);
    await savePause(THURSDAY, '2027-03-06');

    expect((await completeDays(7)).streakDayCount).toBe(4);
  });

  test('causes no miss', async () => {
    await createTask(family);
    await rejectTask(family, await createSubmittedTask(family));
    await createTask(family, {repeat: 'once'});
    await savePause(MONDAY, THURSDAY);

    await server.runJobs(buildInstant(THURSDAY, '23:59'));

    expect(await listNotificationValues(family.parent, 'task_expired')).toEqual(
      [],
    );
  });

  test('moves a one-time task to the day after it', async () => {
    await createTask(family, {repeat: 'once', dueTime: '18:00'});

    await savePause(MONDAY, THURSDAY);

    expect(await listTasks(family)).toMatchObject([
      {occurrenceDate: FRIDAY, expiresAt: '2027-03-05T12:31:00.000Z'},
    ]);
  });

  test('is shown to the child', async () => {
    await savePause(TUESDAY, THURSDAY);

    expect(
      (await family.child.getMe()).childOverview.taskSummary.pause,
    ).toEqual({startsOn: TUESDAY, endsOn: THURSDAY});
  });

  test("that is ended early opens today's occurrence", async () => {
    await createTask(family);
    await savePause(MONDAY, THURSDAY);
    await server.runJobs(buildInstant(TUESDAY, '12:00'));

    await family.parent.delete(`/children/${family.child.id}/task-pause`);

    expect(await listTasks(family)).toMatchObject([
      {occurrenceDate: TUESDAY, status: 'open'},
    ]);
  });

  test.each([
    [FRIDAY, TUESDAY],
    ['2027-02-01', '2027-02-28'],
    [MONDAY, '2027-09-01'],
  ])('from %s to %s is refused', async (startsOn, endsOn) => {
    expect((await savePause(startsOn, endsOn)).status).toBe(422);
  });
});

describe('missed tasks', () => {
  let morningTask;

  beforeEach(async () => {
    morningTask = await createTask(family, {title: 'Read', dueTime: '11:00'});
    await createTask(family, {title: 'Sweep', dueTime: '18:00'});
    await server.runJobs(buildInstant(MONDAY, '11:10'));
  });

  test('of one day share one notification', async () => {
    await server.runJobs(buildInstant(MONDAY, '18:10'));

    expect(
      await listNotificationValues(family.parent, 'task_expired'),
    ).toMatchObject([{title: 'Read', otherTitles: ['Sweep']}]);
  });

  test('are not listed as approved', async () => {
    expect(await listTasks(family, 'approved')).toEqual([]);
  });

  test('leave their notification when they are paid for', async () => {
    await approveTask(family, morningTask);

    expect(await listNotificationValues(family.child, 'task_expired')).toEqual(
      [],
    );
  });
});

test.each(['daily', 'once'])(
  'a missed %s task opens again when its time moves later',
  async repeat => {
    const task = await createTask(family, {repeat, dueTime: '11:00'});
    await server.runJobs(buildInstant(MONDAY, '11:10'));

    await updateDefinition(family, task, {dueTime: '21:00'});

    expect(await listTasks(family)).toMatchObject([
      {id: task.id, status: 'open', occurrenceDate: MONDAY},
    ]);
  },
);

test("the week lists a task's occurrences and its coming days", async () => {
  await approveTask(
    family,
    await createSubmittedTask(family, {weekdays: [1, 3, 5]}),
  );

  expect((await family.child.get('/task-week')).body.rows).toMatchObject([
    {
      tasks: [{occurrenceDate: MONDAY, status: 'approved'}],
      upcomingDates: [WEDNESDAY, FRIDAY],
    },
  ]);
});
