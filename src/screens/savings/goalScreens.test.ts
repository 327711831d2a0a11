import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {listJars} from '../../../dev/testing/features/savings';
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
  await expectText(/Save some of it\?$/);
});

test('pressing silver opens the locker on silver', async () => {
  await app.launchAs(family.child);
  await openTab('Save');

  await pressButton(/^99.9% silver/);

  expect(await screen.findByRole('radio', {name: 'Silver'})).toBeChecked();
});

test('emptying a jar that reached its goal opens the form for a new goal', async () => {
  await family.child.setBalance(200_00);
  const [jar] = await listJars(family);
  await family.child.put(`/savings-jars/${jar.id}`, {
    goalName: 'Bat',
    targetPaise: 200_00,
  });
  await family.child.post(`/savings-jars/${jar.id}/deposits`, {
    amountPaise: 200_00,
  });
  await app.launchAs(family.child);
  await pressButton(/Goal reached/);
  await pressButton('Take out');

  await selectOption('₹200');
  await pressButton('Take it out');

  await expectText('Target (optional)');
});
