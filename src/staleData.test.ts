import {MINUTE_MS} from '@potli/common';
import {screen, waitFor} from '@testing-library/react-native';
import {addChild} from '../dev/client/testFamilies';
import {TEST_CARDS} from '../dev/testCredentials';
import {setUpTestApp} from '../dev/testing/app/testApp';
import {
  expectText,
  openSettings,
  openTab,
  pressButton,
  selectOption,
  signOut,
  toggleSwitch,
} from '../dev/testing/app/userActions';
import {requestMoney} from '../dev/testing/features/accounts';
import {CardEventClient} from '../dev/testing/features/cards';
import {buildInstant, MONDAY, TUESDAY} from '../dev/testing/features/dates';
import {runJobsAfter} from '../dev/testing/testServer';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({
    walletBalancePaise: 500_00,
    childBalancePaise: 900_00,
  });
});

describe('while the server answers 500', () => {
  beforeEach(async () => {
    await app.launchAs(family.parent);
    await app.waitForEventStream();
    app.network.setFault('GET /me', 'serverError');
    await family.parent.setBalance(75_50);
  });

  test('Home says when it was last updated', async () => {
    await expectText(/Last updated: Today, 10/);
  });

  test('Home recovers by itself', async () => {
    await expectText(/Last updated/);

    app.network.restoreNetwork();

    await expectText('₹75.50');
    await waitFor(() => expect(screen.queryByText(/Last updated/)).toBeNull());
  });
});

test('the daily limit starts afresh at midnight, with no event', async () => {
  await new CardEventClient(app.server).makePayment(family.child, 150_00);
  app.server.clock.setTime(buildInstant(MONDAY, '23:59:59'));
  await app.launchAs(family.child);
  await app.waitForEventStream();
  await expectText(/You can spend ₹350 today/);

  app.server.clock.setTime(buildInstant(TUESDAY));

  await expectText(/You can spend ₹500 today/);
});

test('the refusal of a short wallet goes after the top-up', async () => {
  app.network.setFault('GET /events', 'holdResponse');
  await app.launchAs(family.parent);
  await pressButton('Send Money to Kabir');
  await selectOption('₹200');
  await family.parent.setBalance(0);
  await pressButton('Send ₹200');
  await screen.findByRole('button', {name: 'Add ₹200'});

  await family.parent.setBalance(200_00);
  app.network.restoreNetwork();

  await screen.findByRole('button', {name: 'Send ₹200'});
  expect(screen.queryByText(/short/)).toBeNull();
});

describe('Activity, filtered to a child,', () => {
  let sibling;

  beforeEach(async () => {
    sibling = await addChild(family.parent, {name: 'Tara'});
    await app.launchAs(family.parent);
    await openTab('Activity');
    await selectOption('Tara');
    await expectText('Nothing found');
  });

  test('drops the filter when that child is deleted', async () => {
    await family.parent.delete(`/children/${sibling.id}`);

    await expectText('+₹500');
  });

  test('drops the filter when a top-up notice opens it', async () => {
    await family.parent.post('/topups', {
      amountPaise: 70_00,
      card: TEST_CARDS.timesOut,
    });
    await runJobsAfter(app.server, MINUTE_MS);

    await pressButton(/^Inbox/);
    await pressButton(/was added to your wallet/);

    await expectText('+₹70');
  });
});

test('a system alert is removed once its item is handled', async () => {
  app.device.hasPermission = true;
  await app.storeSession(family.parent);
  await family.parent.post('/notifications/read', {});
  const requestId = await requestMoney(family.child, 10_00);
  await app.device.runBackgroundTask();
  app.launchApp();
  await app.waitForEventStream();
  expect(app.device.alerts).toHaveLength(1);

  await family.child.post(`/money-requests/${requestId}/cancel`);

  await waitFor(() => expect(app.device.alerts).toEqual([]));
});

test('a reopened sheet shows no earlier error', async () => {
  await app.launchAs(family.parent);
  await pressButton('Kabir');
  app.network.setFault('PUT /children/:id/status', 'dropRequest');
  await pressButton('Freeze');
  await pressButton('Freeze account');
  await expectText(/couldn't reach Potli/);

  await pressButton('Cancel');
  await pressButton('Freeze');

  await expectText("Freeze Kabir's account?");
  expect(screen.queryByText(/couldn't reach Potli/)).toBeNull();
});

test("a phone's next user has their own theme and alerts", async () => {
  await app.launchAs(family.child);
  await openSettings();
  await selectOption('Dark');
  await toggleSwitch('Money and requests');
  app.pressBack();
  await signOut();
  screen.unmount();

  await app.launchAs(family.parent);
  await openSettings();

  expect(await screen.findByRole('radio', {name: 'System'})).toBeChecked();
  expect(
    screen.getByRole('switch', {name: 'Money and requests'}),
  ).toBeChecked();
});
