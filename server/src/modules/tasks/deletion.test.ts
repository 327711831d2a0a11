import {listNotificationValues} from '../../../../dev/testing/features/accounts';
import {
  buildInstant,
  FRIDAY,
  TUESDAY,
} from '../../../../dev/testing/features/dates';
import {
  approveTask,
  createSubmittedTask,
  createTask,
  deleteDefinition,
  listTasks,
  rejectTask,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

describe('a deletion', () => {
  test('removes the open and future occurrences', async () => {
    const family = await server.createFamily();
    const task = await createTask(family);

    await deleteDefinition(family, task);
    await server.runJobs(buildInstant(TUESDAY));

    expect(await listTasks(family)).toEqual([]);
  });

  test('leaves a submitted occurrence payable', async () => {
    const family = await server.createFamily({walletBalancePaise: 20_00});
    const task = await createSubmittedTask(family);

    await deleteDefinition(family, task);
    await server.runJobs(buildInstant(FRIDAY));
    await approveTask(family, task);

    expect(await family.child.getBalance()).toBe(20_00);
  });

  test('expires a rejected occurrence', async () => {
    const family = await server.createFamily();
    const task = await rejectTask(family, await createSubmittedTask(family));

    await deleteDefinition(family, task);

    expect(await listTasks(family)).toMatchObject([{status: 'expired'}]);
  });

  test('notifies the child', async () => {
    const family = await server.createFamily();
    const task = await createTask(family);

    await deleteDefinition(family, task);

    expect(
      await listNotificationValues(family.child, 'task_deleted'),
    ).toMatchObject([{title: task.title}]);
  });
});
