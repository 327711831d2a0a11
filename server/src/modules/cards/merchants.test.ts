import {
  listLedgerEntries,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {
  CardEventClient,
  saveLimits,
} from '../../../../dev/testing/features/cards';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

let family;

beforeEach(async () => {
  family = await server.createFamily({childBalancePaise: 500_00});
});

async function listDeclineCodes(
  merchantCategoryCodes: string[],
  amountPaise = 10_00,
) {
  const payments = await Promise.all(
    merchantCategoryCodes.map(merchantCategoryCode =>
      issuer.authorizePayment(family.child, amountPaise, {
        merchantCategoryCode,
      }),
    ),
  );
  return [...new Set(payments.map(payment => payment.declineCode))];
}

test('declines every prohibited code with the default limits', async () => {
  expect(
    await listDeclineCodes([
      '5921',
      '5813',
      '5993',
      '7995',
      '7800',
      '7801',
      '7802',
      '9406',
      '7273',
      '4829',
      '6051',
      '6540',
    ]),
  ).toEqual(['merchant_blocked']);
});

describe.each([
  ['games_and_apps', ['5816', '5817']],
  ['restaurants', ['5812', '5814']],
  ['cash_machines', ['6011']],
])('the group %s', (group, codes) => {
  test('is allowed by default', async () => {
    expect(await listDeclineCodes(codes)).toEqual([null]);
  });

  test('stays blocked through a later save that omits the groups', async () => {
    await saveLimits(family, {blockedMerchantGroups: [group]});
    await saveLimits(family, {dailyCapPaise: 900_00});

    expect(await listDeclineCodes(codes)).toEqual(['merchant_blocked']);
  });
});

test('checks the channel before the shop', async () => {
  await saveLimits(family, {inStoreEnabled: false});

  expect(await listDeclineCodes(['5921'])).toEqual(['in_store_disabled']);
});

test('checks the shop before the caps', async () => {
  expect(await listDeclineCodes(['5921'], 900_00)).toEqual([
    'merchant_blocked',
  ]);
});

test.each([undefined, null, '', ' '])(
  'approves a payment whose merchantName is %j',
  async merchantName => {
    const payment = await issuer.authorizePayment(family.child, 10_00, {
      merchantName,
    });

    expect(payment.status).toBe('pending');
  },
);

describe('a card check of ₹0', () => {
  test('is approved with an empty balance', async () => {
    await family.child.setBalance(0);

    expect(await listDeclineCodes(['5942'], 0)).toEqual([null]);
  });

  test('is declined at a prohibited shop, and the parent is told', async () => {
    await listDeclineCodes(['7995'], 0);

    expect(
      await listNotificationValues(family.parent, 'card_check_declined'),
    ).toMatchObject([{declineCode: 'merchant_blocked'}]);
  });

  test('adds no row', async () => {
    await issuer.reversePayment(await issuer.authorizePayment(family.child, 0));

    expect(await listLedgerEntries(family.child, {kind: 'card_spend'})).toEqual(
      [],
    );
  });
});
