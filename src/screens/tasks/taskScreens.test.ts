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

    await expectText('Submitted · Today');
  });

  test('a rejected task shows its reason and can be submitted again', async () => {
    await rejectTask(family, await createSubmittedTask(family), 'Still dry');
    await app.launchAs(family.child);
    await expectText('Sent back: Still dry');

    await pressButton(/: Water the plants$/);

    await expectText('All done! 1 waiting for approval.');
  });
});
