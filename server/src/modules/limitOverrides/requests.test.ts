import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  listApprovals,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {
  CardEventClient,
  createApprovedOverride,
  requestOverride,
} from '../../../../dev/testing/features/cards';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

let family;
let parent;
let child;
let request;

beforeEach(async () => {
  family = await server.createFamily({
    walletBalancePaise: 1_000_00,
    childBalancePaise: 200_00,
  });
  ({parent, child} = family);
  const {transactionId} = await issuer.authorizePayment(child, 350_00);
  request = {amountPaise: 350_00, declinedTransactionId: transactionId};
});

test('the parent sees the shop, the amount, the reason and the shortfall', async () => {
  await requestOverride(child, request);

  expect(await listApprovals(parent)).toMatchObject([
    {
      kind: 'limit_override',
      merchantName: 'Sagar Cafe',
      amountPaise: 350_00,
      reason: 'Shoes',
      shortfallPaise: 150_00,
    },
  ]);
});

test('asking twice for one decline makes one request', async () => {
  await requestOverride(child, request);
  await requestOverride(child, request);

  expect((await parent.getMe()).parentOverview.approvalCount).toBe(1);
});

test.each([
  {balancePaise: 200_00, expectedPaise: 150_00},
  {balancePaise: 50_00, expectedPaise: 150_00},
  {balancePaise: 300_00, expectedPaise: 50_00},
  {balancePaise: 400_00, expectedPaise: 0},
])(
  'an approval that showed ₹150 sends $expectedPaise paise at a balance of $balancePaise',
  async ({balancePaise, expectedPaise}) => {
    const {id} = await requestOverride(child, request);
    await child.setBalance(balancePaise);

    await requireSuccess(
      parent.post(`/limit-overrides/${id}/approve`, {transferPaise: 150_00}),
    );

    expect(await parent.getBalance()).toBe(1_000_00 - expectedPaise);
  },
);

test('an approval that the wallet cannot cover leaves the request open', async () => {
  const {id} = await requestOverride(child, request);
  await parent.setBalance(100_00);

  const {body} = await parent.post(`/limit-overrides/${id}/approve`, {
    transferPaise: 150_00,
  });

  expect(body.shortfallPaise).toBe(50_00);
  expect(await listApprovals(parent)).toHaveLength(1);
});

test.each([
  ['Sagar Cafe', null],
  ['SAGAR CAFE', null],
  ['Game Store', 'over_per_payment_limit'],
])('a payment at %s gets %s', async (merchantName, expected) => {
  await child.setBalance(500_00);
  await createApprovedOverride(family, request);

  const payment = await issuer.authorizePayment(child, 350_00, {merchantName});

  expect(payment.declineCode).toBe(expected);
});

describe("a parent's grant", () => {
  function grantOverride() {
    return parent.post('/limit-override-grants', {
      declinedTransactionId: request.declinedTransactionId,
      transferPaise: 150_00,
    });
  }

  test('links the decline to the payment that follows', async () => {
    await grantOverride();

    const {transactionId} = await issuer.makePayment(child, 350_00);

    const {body} = await child.get(
      `/ledger-entries/${request.declinedTransactionId}`,
    );
    expect(body.retryTransactionId).toBe(transactionId);
  });

  test("answers the child's request", async () => {
    await requestOverride(child, request);

    await grantOverride();

    expect(await listApprovals(parent)).toEqual([]);
  });

  test('is made once', async () => {
    const responses = await Promise.all([grantOverride(), grantOverride()]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });
});

test('a rejection reaches the child with its reason', async () => {
  const {id} = await requestOverride(child, request);

  await parent.post(`/limit-overrides/${id}/reject`, {reason: 'Eat at home'});

  expect(
    await listNotificationValues(child, 'override_rejected'),
  ).toMatchObject([{reason: 'Eat at home'}]);
});

test('a payment at a prohibited shop cannot be asked for', async () => {
  const {transactionId} = await issuer.authorizePayment(child, 350_00, {
    merchantCategoryCode: '5921',
  });

  const {body} = await child.post('/limit-overrides', {
    ...request,
    declinedTransactionId: transactionId,
  });

  expect(body.code).toBe('merchant_blocked');
});
