import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addChild} from '../../../dev/client/testFamilies';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {
  createSubmittedTask,
  createTask,
  listTasks,
  rejectTask,
} from '../../../dev/testing/features/tasks';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({walletBalancePaise: 500_00});
});

describe('tasks', () => {
  test('a submitted task moves to Waiting', async () => {
    await createTask(family);
    await app.launchAs(family.child);
    await openTab('Tasks');

    await pressButton('Done: Water the plants');
    await selectOption('Waiting (1)');

    await expectText('₹20 · Submitted · Today');
  });

  test('a rejected task shows its reason and can be submitted again', async () => {
    await rejectTask(family, await createSubmittedTask(family), 'Still dry');
    await app.launchAs(family.child);
    await expectText('Sent back: Still dry');

    await pressButton(/: Water the plants$/);

    await expectText('All done! 1 waiting for approval.');
  });
});

test('a child can undo Done', async () => {
  await createTask(family);
  await app.launchAs(family.child);
  await pressButton('Done: Water the plants');

  await pressButton('Undo: Water the plants');
  await pressButton('Yes, undo');

  expect(
    await screen.findByRole('button', {name: 'Done: Water the plants'}),
  ).toBeOnTheScreen();
});

test("finishing the day's last task is celebrated", async () => {
  await createTask(family);
  await app.launchAs(family.child);

  await pressButton('Done: Water the plants');

  await expectText(/Well done!/);
});

describe("a parent's task list", () => {
  beforeEach(async () => {
    await createTask(family);
    await app.launchAs(family.parent);
    await pressButton('Kabir');
    await pressButton('Manage: Tasks');
  });

  test('pays for a day that was not ticked', async () => {
    await pressButton('Water the plants, Monday: to do');

    await pressButton('Pay Kabir ₹20');

    expect(
      await screen.findByLabelText('Water the plants, Monday: paid'),
    ).toBeOnTheScreen();
  });

  test('sets a holiday pause', async () => {
    await pressButton('Holiday pause');
    await pressButton('Friday 5 March 2027');
    await pressButton('Wednesday 3 March 2027');

    await pressButton('Pause 3 Mar to 5 Mar');

    expect(
      await screen.findByLabelText('Water the plants, Thursday: no task'),
    ).toBeOnTheScreen();
  });
});

test('three suggested tasks for two children take nine taps', async () => {
  const sibling = await addChild(family.parent, {name: 'Tara'});
  await app.launchAs(family.parent);

  await pressButton('Kabir');
  await pressButton('New Task');
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Tara'}));
  for (const title of ['Make your bed', 'Pack school bag']) {
    await selectOption(title);
    await pressButton('Save and add another');
    await expectText(`“${title}” is saved`);
  }
  await selectOption('Water the plants');
  await pressButton('Save task');

  await waitFor(async () =>
    expect(await listTasks({child: sibling})).toHaveLength(3),
  );
});
