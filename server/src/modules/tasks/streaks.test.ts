import type {TestFamily} from '../../../../dev/client/testFamilies';
import {
  buildInstant,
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

/** Runs the jobs at the start of `date` and returns that day's occurrence. */
async function advanceToOccurrence(family: TestFamily, date: string) {
  await server.runJobs(buildInstant(date));
  const tasks = await listTasks(family);
  const task = tasks.find(({occurrenceDate}) => occurrenceDate === date);
  if (!task) {
    throw new Error(`no task has occurrenceDate ${date}`);
  }
  return task;
}

test('is 0 for a new task', async () => {
  const family = await server.createFamily();

  const task = await createTask(family);

  expect(task.streakDayCount).toBe(0);
});

test('is 0 for a submitted one-time task', async () => {
  const family = await server.createFamily();

  const task = await createSubmittedTask(family, {repeat: 'once'});

  expect(task.streakDayCount).toBe(0);
});

test('counts approved and submitted days, but not the open one', async () => {
  const family = await server.createFamily({walletBalancePaise: 100_00});
  await approveTask(family, await createSubmittedTask(family));
  await submitTask(family, await advanceToOccurrence(family, TUESDAY));

  const task = await advanceToOccurrence(family, WEDNESDAY);

  expect(task.streakDayCount).toBe(2);
});

test('restarts after an expired day', async () => {
  const family = await server.createFamily();
  await createSubmittedTask(family);
  await advanceToOccurrence(family, TUESDAY);

  const task = await submitTask(
    family,
    await advanceToOccurrence(family, WEDNESDAY),
  );

  expect(task.streakDayCount).toBe(1);
});

test('continues over days with no occurrence', async () => {
  const family = await server.createFamily();
  await createSubmittedTask(family);

  const task = await submitTask(
    family,
    await advanceToOccurrence(family, THURSDAY),
  );

  expect(task.streakDayCount).toBe(2);
});

test('counts only the days after a rejected one', async () => {
  const family = await server.createFamily();
  await createSubmittedTask(family);
  const tuesdayTask = await submitTask(
    family,
    await advanceToOccurrence(family, TUESDAY),
  );
  await submitTask(family, await advanceToOccurrence(family, WEDNESDAY));
  await rejectTask(family, tuesdayTask);

  const task = await advanceToOccurrence(family, THURSDAY);

  expect(task.streakDayCount).toBe(1);
});

test('counts a rejected day again once it is resubmitted', async () => {
  const family = await server.createFamily();
  const mondayTask = await rejectTask(
    family,
    await createSubmittedTask(family),
  );
  const tuesdayTask = await advanceToOccurrence(family, TUESDAY);
  await submitTask(family, mondayTask);

  const task = await submitTask(family, tuesdayTask);

  expect(task.streakDayCount).toBe(2);
});

test('continues after an edit', async () => {
  const family = await server.createFamily();
  await updateDefinition(family, await createSubmittedTask(family), {
    title: 'Water the garden',
    repeat: 'daily',
  });

  const task = await submitTask(
    family,
    await advanceToOccurrence(family, TUESDAY),
  );

  expect(task.streakDayCount).toBe(2);
});
