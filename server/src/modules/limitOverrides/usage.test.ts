import {DAY_MS, DEFAULT_LIMITS} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  getChildOverview,
  setAccountStatus,
} from '../../../../dev/testing/features/accounts';
import {
  CardEventClient,
  createApprovedOverride,
  requestOverride,
  saveLimits,
} from '../../../../dev/testing/features/cards';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

let family;
let child;
let override;

beforeEach(async () => {
  family = await server.createFamily({childBalancePaise: 5_000_00});
  ({child} = family);
  override = await createApprovedOverride(family, {amountPaise: 1_000_00});
});

async function getDeclineCode(amountPaise, fields?) {
  return (await issuer.authorizePayment(child, amountPaise, fields))
    .declineCode;
}

test.each([
  [799_99, 'over_per_payment_limit'],
  [800_00, null],
  [1_000_00, null],
  [1_000_01, 'over_per_payment_limit'],
])(
  'a payment of %i paise under a ₹1,000 override gets %s',
  async (amountPaise, expected) => {
    expect(await getDeclineCode(amountPaise)).toBe(expected);
  },
);

test('a payment within the caps leaves the override usable', async () => {
  await issuer.makePayment(child, 150_00);

  expect(await getDeclineCode(1_000_00)).toBeNull();
});

test('concurrent payments cannot share it', async () => {
  const codes = await Promise.all(
    [1, 2, 3, 4].map(() => getDeclineCode(1_000_00)),
  );

  expect(codes.filter(code => code === null)).toHaveLength(1);
});

test('its payment changes neither the limits nor the daily usage', async () => {
  await issuer.makePayment(child, 1_000_00);

  expect(await getChildOverview(family)).toMatchObject({
    limits: DEFAULT_LIMITS,
    dailyCapUsedPaise: 0,
    limitOverrides: [],
  });
});

test('a reversal restores it', async () => {
  await issuer.reversePayment(await issuer.authorizePayment(child, 1_000_00));

  expect(await getDeclineCode(1_000_00)).toBeNull();
});

test.each([
  [DAY_MS - 1, null],
  [DAY_MS, 'over_per_payment_limit'],
])(
  'a payment %i ms after the approval gets %s',
  async (durationMs, expected) => {
    server.clock.advanceTime(durationMs);

    expect(await getDeclineCode(1_000_00)).toBe(expected);
  },
);

test.each([
  ['account_frozen', () => setAccountStatus(family, 'frozen')],
  ['in_store_disabled', () => saveLimits(family, {inStoreEnabled: false})],
  [
    'merchant_blocked',
    () => saveLimits(family, {blockedMerchantGroups: ['restaurants']}),
  ],
  ['insufficient_balance', () => child.setBalance(999_99)],
])('it does not lift %s', async (expected, applyCause) => {
  await applyCause();

  expect(await getDeclineCode(1_000_00, {merchantCategoryCode: '5812'})).toBe(
    expected,
  );
});

test.each(['parent', 'child'])('the %s can cancel it', async role => {
  await requireSuccess(
    family[role].post(`/limit-overrides/${override.id}/cancel`),
  );

  expect(await getDeclineCode(1_000_00)).toBe('over_per_payment_limit');
});

test('it cannot be cancelled once it is used', async () => {
  await issuer.makePayment(child, 1_000_00);

  const {body} = await family.parent.post(
    `/limit-overrides/${override.id}/cancel`,
  );

  expect(body).toMatchObject({
    code: 'status_conflict',
    values: {status: 'used'},
  });
});

test('an override that is still open allows nothing', async () => {
  await requestOverride(child, {amountPaise: 2_000_00});

  expect(await getDeclineCode(2_000_00)).toBe('over_per_payment_limit');
});
