import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addChild, topUpWallet} from '../../../../dev/client/testFamilies';
import {
  getChildOverview,
  listLedgerEntries,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {buildInstant, TUESDAY} from '../../../../dev/testing/features/dates';
import {
  depositIntoJar,
  listJars,
} from '../../../../dev/testing/features/savings';
import {setUpTestServer} from '../../../../dev/testing/testServer';
import {getReconciliation} from '../../../tests/support/deployment';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

let family;
let parent;
let child;
let payment;

// After the ₹1 hold, the child has ₹100, the jar ₹400 and the wallet ₹1,000.
beforeEach(async () => {
  family = await server.createFamily({
    walletBalancePaise: 1_000_00,
    childBalancePaise: 501_00,
  });
  ({parent, child} = family);
  payment = await issuer.authorizePayment(child, 1_00);
  await depositIntoJar(child, (await listJars(family))[0], 400_00);
});

/** Returns the child's balance, the jar, the wallet and the debt, in rupees. */
async function getAmounts() {
  const {account, savingsJars} = await getChildOverview(family);
  const me = await parent.getMe();
  return [
    account.balancePaise,
    savingsJars[0].balancePaise,
    me.account.balancePaise,
    me.parentOverview.outstandingPaise,
  ].map(paise => paise / 100);
}

test.each([
  [61_00, [40, 400, 1_000, 0]],
  [301_00, [0, 200, 1_000, 0]],
  [801_00, [0, 0, 700, 0]],
  [2_001_00, [0, 0, 0, 500]],
])('a capture of %i paise leaves %j', async (amountPaise, expected) => {
  await issuer.capturePayment(payment, amountPaise);

  expect(await getAmounts()).toEqual(expected);
});

test("the child sees neither the wallet's part nor the debt", async () => {
  await issuer.capturePayment(payment, 2_223_00);

  const {childOverview, unreadNotifications} = await child.getMe();

  expect(JSON.stringify([childOverview, unreadNotifications])).not.toMatch(
    /\b(100000|72200)\b/,
  );
});

describe('with ₹500 owed', () => {
  beforeEach(() => issuer.capturePayment(payment, 2_001_00));

  test('the ledger reconciles', async () => {
    expect(await getReconciliation(server)).toMatchObject({isConsistent: true});
  });

  test('each part is a row of its account', async () => {
    const query = {paymentId: payment.transactionId};

    expect(await listLedgerEntries(child, query)).toMatchObject([
      {amountPaise: -500_00},
      {kind: 'jar_move', amountPaise: 400_00},
      {amountPaise: -1_00},
    ]);
    expect(await listLedgerEntries(parent, query)).toMatchObject([
      {amountPaise: -1_000_00},
    ]);
  });

  test('the parent is told of each part', async () => {
    expect(
      await listNotificationValues(parent, 'card_collected'),
    ).toMatchObject([
      {
        accountPaise: 100_00,
        jarPaise: 400_00,
        walletPaise: 1_000_00,
        outstandingPaise: 500_00,
      },
    ]);
  });

  test("the child's card is declined", async () => {
    await child.setBalance(50_00);

    expect((await issuer.authorizePayment(child, 10_00)).declineCode).toBe(
      'card_suspended',
    );
  });

  test('a sibling keeps their card and their money', async () => {
    const sibling = await addChild(parent);
    await sibling.setBalance(50_00);
    await server.runJobs();

    expect((await issuer.authorizePayment(sibling, 50_00)).status).toBe(
      'pending',
    );
  });

  test('concurrent jobs collect new money once, from the child first', async () => {
    await child.setBalance(200_00);
    await topUpWallet(parent, 1_000_00);

    await Promise.all([server.runJobs(), server.runJobs()]);

    expect(await getAmounts()).toEqual([0, 0, 700, 0]);
  });

  test('the card works again once the debt is collected', async () => {
    await child.setBalance(600_00);
    await server.runJobs(buildInstant(TUESDAY));

    expect((await issuer.authorizePayment(child, 10_00)).status).toBe(
      'pending',
    );
  });

  test('the family cannot be closed', async () => {
    await requireSuccess(parent.delete(`/children/${child.id}`));

    const {body} = await parent.delete('/me');

    expect(body.values).toMatchObject({
      reason: 'payment_outstanding',
      outstandingPaise: 500_00,
    });
  });

  test.each([
    [300_00, [0, 0, 0, 200]],
    [1_200_00, [0, 0, 700, 0]],
    [2_001_00, [501, 0, 1_000, 0]],
  ])('a refund of %i paise leaves %j', async (amountPaise, expected) => {
    await issuer.refundPayment(payment, amountPaise);

    expect(await getAmounts()).toEqual(expected);
  });
});
