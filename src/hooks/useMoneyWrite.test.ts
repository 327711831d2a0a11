import {screen} from '@testing-library/react-native';
import * as z from 'zod';
import {addChild} from '../../dev/client/testFamilies';
import {TEST_CARDS} from '../../dev/testCredentials';
import {setUpTestApp} from '../../dev/testing/app/testApp';
import {
  addMoneyByCard,
  expectText,
  pressButton,
  selectOption,
  signOut,
} from '../../dev/testing/app/userActions';
import {transferApi} from '../services/api/transfers';

const TRANSFER_ROUTE = 'POST /transfers';
const RESOLVE_ROUTE = 'POST /idempotency-keys/:id/resolve';
const PENDING_BANNER = 'Pending: checking your ₹200 transfer to Kabir…';

const app = setUpTestApp();
let parent;
let child;

beforeEach(async () => {
  ({parent, child} = await app.server.createFamily({
    walletBalancePaise: 500_00,
  }));
  await app.launchAs(parent);
});

async function fillTransferForm() {
  await pressButton('Send Money to Kabir');
  await selectOption('₹200');
}

async function sendTransfer() {
  await fillTransferForm();
  await pressButton('Send ₹200');
}

/** Sends a transfer that meets `fault`, and whose key cannot be resolved until the network is restored. */
async function sendPendingTransfer(fault) {
  app.network.setFault(TRANSFER_ROUTE, fault);
  app.network.setFault(RESOLVE_ROUTE, 'holdResponse');
  await sendTransfer();
  await expectText(PENDING_BANNER);
}

describe('the stored key', () => {
  test('is stored before the request is sent, so a failed store sends nothing', async () => {
    const {setItem} = app.services.storage;
    app.expectedErrorCount = 1;
    app.services.storage.setItem = (key, value) =>
      key.startsWith('pendingWrite:')
        ? Promise.reject(new Error('disk is full'))
        : setItem(key, value);

    await sendTransfer();

    await expectText('Something went wrong. Please try again');
    expect(app.network.countRequests(TRANSFER_ROUTE)).toBe(0);
  });

  test('blocks a second attempt while it is still being stored', async () => {
    app.services.storage.setItem = () => new Promise(() => {});
    await sendTransfer();
    await screen.findByRole('button', {name: 'Send ₹200', busy: true});

    app.pressBack();
    await fillTransferForm();

    expect(screen.getByRole('button', {name: 'Send ₹200'})).toBeDisabled();
  });

  test('is removed once the receipt shows', async () => {
    await sendTransfer();

    await expectText('₹200 sent to Kabir');
    expect(app.getStoredText()).not.toContain('pendingWrite:');
  });

  test('survives a sign-out and is resolved at that user’s next sign-in', async () => {
    await sendPendingTransfer('dropResponse');
    app.pressBack();
    await signOut();
    screen.unmount();
    app.network.restoreNetwork();

    await app.launchAs(parent);

    await expectText('₹200 sent to Kabir');
  });

  test('is neither shown nor resolved for another user of the phone', async () => {
    await sendPendingTransfer('dropResponse');
    await app.waitForHeldResponses(1);
    app.pressBack();
    await signOut();
    screen.unmount();

    await app.launchAs(child);
    await app.waitForEventStream();

    expect(screen.queryByText(PENDING_BANNER)).toBeNull();
    expect(app.network.countRequests(RESOLVE_ROUTE)).toBe(1);
    expect(app.getStoredText()).toContain(`pendingWrite:${parent.id}:`);
  });
});

describe('a pending write', () => {
  test('blocks a second attempt, also after a restart', async () => {
    await sendPendingTransfer('dropRequest');

    app.restartApp();
    await fillTransferForm();

    await expectText(/^Pending\. We're checking/);
    expect(screen.getByRole('button', {name: 'Send ₹200'})).toBeDisabled();
  });

  test('does not block a transfer to a sibling', async () => {
    await addChild(parent, {name: 'Diya'});
    await sendPendingTransfer('dropRequest');
    app.pressBack();
    app.network.clearFault(TRANSFER_ROUTE);

    await pressButton('Send Money to Diya');
    await selectOption('₹50');
    await pressButton('Send ₹50');

    await expectText('₹50 sent to Diya');
  });

  test('becomes a receipt if only the response was lost', async () => {
    await sendPendingTransfer('dropResponse');

    app.network.restoreNetwork();

    await expectText('₹200 sent to Kabir');
    expect(await child.getBalance()).toBe(200_00);
  });

  test('can be sent again once the server has cancelled its key', async () => {
    await sendPendingTransfer('dropRequest');
    app.network.restoreNetwork();
    await expectText(/Nothing was sent/);

    await pressButton('Send ₹200');

    await expectText('₹200 sent to Kabir');
    expect(await child.getBalance()).toBe(200_00);
  });

  test('reports its outcome after its screen has closed', async () => {
    await sendPendingTransfer('dropRequest');
    app.pressBack();

    app.network.restoreNetwork();

    await expectText("Your ₹200 transfer to Kabir didn't go through");
  });
});

test('shows the outcome of each stored write in turn', async () => {
  for (const amountPaise of [10_00, 20_00]) {
    app.device.items.set(
      `pendingWrite:${parent.id}:${crypto.randomUUID()}`,
      JSON.stringify({kind: 'topup', amountPaise}),
    );
  }
  app.restartApp();

  await pressButton('Done');
  await pressButton('Done');

  await expectText('Hi, Priya');
  expect(app.getStoredText()).not.toContain('pendingWrite:');
});

test('shows a failure without waiting for storage to remove the key', async () => {
  app.services.storage.removeItems = () => new Promise(() => {});
  app.network.setFault(TRANSFER_ROUTE, 'dropRequest');

  await sendTransfer();

  await expectText(/Nothing was sent/);
});

test('reports a success whose response the app cannot parse as a success', async () => {
  const {createTransfer} = transferApi;
  jest
    .spyOn(transferApi, 'createTransfer')
    .mockImplementationOnce(transfer => ({
      ...createTransfer(transfer),
      schema: z.never(),
    }));
  app.expectedErrorCount = 1;

  await sendTransfer();

  await expectText('₹200 sent to Kabir');
});

describe('a top-up whose gateway timed out', () => {
  beforeEach(async () => {
    await addMoneyByCard('200', TEST_CARDS.timesOut.number);
    await expectText(/^Pending\. We're checking/);
  });

  test('stores its key without the card', () => {
    expect(app.getStoredText()).toContain(
      '{"kind":"topup","subjectId":"","amountPaise":20000,',
    );
    expect(app.getStoredText()).not.toMatch(/4000 ?0000 ?0000 ?0119|cvv/);
  });

  test('completes when the server resolves the charge', async () => {
    app.server.clock.advanceTime(5 * 60_000);
    await app.server.runJobs();

    expect(
      await screen.findByLabelText('Wallet balance ₹700'),
    ).toBeOnTheScreen();
  });
});
