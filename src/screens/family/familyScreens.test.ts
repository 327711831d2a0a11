import {screen} from '@testing-library/react-native';
import {createParent} from '../../../dev/client/testFamilies';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../dev/testing/app/userActions';
import {requestMoney} from '../../../dev/testing/features/accounts';
import {createTask, listTasks} from '../../../dev/testing/features/tasks';

const app = setUpTestApp();

describe('invites', () => {
  beforeEach(async () => {
    await app.launchAs(await createParent(app.server.url));
    await pressButton('Add Child');
    await fillField("Child's name", 'Diya');
    await fillField('Date of birth', '01062015');
    await toggleSwitch('I give my consent');
  });

  test('the new code can be copied and shared', async () => {
    await pressButton('Create invite');

    await pressButton('Copy');
    await pressButton('Share');

    expect(app.device.clipboardText).toMatch(/^[A-Z0-9]{8}$/);
    expect(app.device.sharedTexts).toEqual([
      expect.stringContaining(app.device.clipboardText),
    ]);
  });

  test('a cancelled invite leaves Home', async () => {
    await pressButton('Create invite');

    await pressButton('Cancel invite');
    await pressButton('Yes, cancel it');

    await expectText('Add your first child');
  });

  test('going back asks before it discards the form', async () => {
    app.pressBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText("Child's name")).toHaveDisplayValue('Diya');
  });
});

describe('Child Detail', () => {
  let family;

  beforeEach(async () => {
    family = await app.server.createFamily();
    await createTask(family, {dueTime: '18:00'});
    await app.launchAs(family.parent);
    await pressButton('Kabir');
  });

  test('edits the limits', async () => {
    await pressButton('Spending limits');

    await fillField('Daily limit', '1,000');
    await toggleSwitch('Online payments');
    await pressButton('Save');

    await expectText('₹1,000 a day · ₹200 a payment · online off');
  });

  test('freezes the account', async () => {
    await pressButton('Freeze');
    await pressButton('Freeze account');

    await expectText('Account is frozen');
  });

  test('creates a task with a due date and time', async () => {
    await pressButton('New Task');

    await selectOption('Tidy your cupboard');
    await pressButton('Due date');
    await pressButton('17');
    await pressButton('Due time');
    await selectOption(/^Bedtime/);
    await pressButton('Due time');
    await pressButton('An hour earlier');
    await pressButton('15 minutes earlier');
    await pressButton('15 minutes earlier');
    await pressButton('Done');
    await pressButton('Save task');

    await expectText('Due Wed, 17 Mar, 7:30 pm');
  });

  test('renames a task and keeps its due time', async () => {
    await pressButton('Manage: Tasks');
    await pressButton('Water the plants');

    await fillField('What needs doing?', 'Feed the fish');
    await pressButton('Save task');

    await expectText('Feed the fish');
    expect(await listTasks(family)).toMatchObject([{dueTime: '18:00'}]);
  });

  test('deletes a task', async () => {
    await pressButton('Manage: Tasks');

    await pressButton('Delete Water the plants');
    await pressButton('Yes, delete it');

    await expectText('No tasks yet');
  });

  test('sets the quiz reward', async () => {
    await pressButton('Weekly quiz');

    await selectOption('₹5');

    expect(
      await screen.findByRole('radio', {name: '₹5', checked: true}),
    ).toBeOnTheScreen();
  });

  test('corrects the child’s name', async () => {
    await pressButton('Manage account');
    await pressButton('Correct name or date of birth');

    await fillField("Child's name", 'Kabeer');
    await pressButton('Save');

    await expectText("Delete Kabeer's account");
  });

  test('invites the child again', async () => {
    await pressButton('Manage account');

    await pressButton('Invite again');
    await pressButton('Sign out and get a code');

    await expectText("Kabir's invite code");
  });

  test('a cancelled second invite leaves a way to get a new code', async () => {
    await pressButton('Manage account');
    await pressButton('Invite again');
    await pressButton('Sign out and get a code');
    await pressButton('Cancel invite');
    await pressButton('Yes, cancel it');
    await expectText(/^Kabir is signed out/);

    await pressButton('Get a new code');

    await expectText("Kabir's invite code");
  });

  test('warns of the requests that a deletion drops', async () => {
    await requestMoney(family.child, 10_00);
    await pressButton('Manage account');
    await pressButton("Delete Kabir's account");
    await expectText(/^Deleting erases/);

    await pressButton("Delete Kabir's account");

    await expectText(/^1 request is still waiting/);
  });

  test('deletes the child and returns to Home', async () => {
    await pressButton('Manage account');
    await pressButton("Delete Kabir's account");
    await expectText(/^Deleting erases/);

    await pressButton("Delete Kabir's account");
    await pressButton('Yes, delete for good');

    await expectText("Kabir's account has been deleted");

    await expectText('Add your first child');
  });
});
