import {screen, waitFor} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {getChildOverview} from '../../../dev/testing/features/accounts';
import {
  createJar,
  depositIntoJar,
  listJars,
  setJarMatch,
} from '../../../dev/testing/features/savings';
import {
  approveTask,
  createSubmittedTask,
} from '../../../dev/testing/features/tasks';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({walletBalancePaise: 500_00});
});

test('half of a reward can be saved with one tap', async () => {
  await approveTask(family, await createSubmittedTask(family));
  await app.launchAs(family.child);

  await pressButton('Save ₹10');

  await expectText('Saved to My savings');
  expect(await listJars(family)).toMatchObject([{balancePaise: 10_00}]);
});

test('opening a reward from the inbox keeps the offer to save some of it', async () => {
  await approveTask(family, await createSubmittedTask(family));
  await app.launchAs(family.child);
  await pressButton(/^Inbox/);

  await pressButton(/^You earned/);

  await screen.findByRole('button', {name: 'Inbox, 1 unread'});
  await expectText('You earned ₹20. Save some for “My savings”?');
});

test('pressing silver opens the locker on silver', async () => {
  await app.launchAs(family.child);
  await openTab('Save');

  await pressButton(/^99.9% silver/);

  expect(await screen.findByRole('radio', {name: 'Silver'})).toBeChecked();
});

test('buying a goal within the limits lists it as achieved and offers the next', async () => {
  await family.child.setBalance(200_00);
  await depositIntoJar(
    family.child,
    await createJar(family.child, {targetPaise: 200_00}),
    200_00,
  );
  await app.launchAs(family.child);

  await pressButton(/Goal reached/);
  await pressButton('Buy it');
  await pressButton('Move ₹200 to my balance');
  await expectText('₹200 · 1 Mar 2027 · saved in 1 day');
  await pressButton('Pick your next goal');

  await expectText('Target (optional)');
});

test("renaming a goal warns that it ends a parent's offer", async () => {
  await setJarMatch(
    family.parent,
    await createJar(family.child, {targetPaise: 900_00}),
    300_00,
  );
  await app.launchAs(family.child);
  await pressButton('Bicycle');
  await pressButton('Edit goal');

  await fillField('What is it for?', 'Sweets');

  await expectText("This ends a parent's offer to chip in ₹300.");
});

test("the child's avatar and colour reach the parent", async () => {
  await app.launchAs(family.child);
  await pressButton('Your picture and colour');
  await selectOption('Owl');
  await selectOption('Purple');

  await pressButton('Done');

  await waitFor(async () =>
    expect((await getChildOverview(family)).user).toMatchObject({
      avatar: 'owl',
      color: 'purple',
    }),
  );
});
