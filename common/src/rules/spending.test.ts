import fc from 'fast-check';
import {
  decidePayment,
  DEFAULT_LIMITS,
  getSpendableTodayPaise,
  getWeeklyCapPaise,
  type SpendingState,
} from './spending';

fc.configureGlobal({seed: 20270301, numRuns: 500});

function getDeclineCode(state, amountPaise, channel) {
  return decidePayment(state, {amountPaise, channel}).declineCode;
}

describe('decidePayment', () => {
  const failingLimits = {
    onlineEnabled: false,
    inStoreEnabled: false,
    perTxnCapPaise: 99_99,
    dailyCapPaise: 99_99,
  };

  test.each([
    ['account_frozen', 'frozen', {}],
    ['online_disabled', 'active', {}],
    ['over_per_payment_limit', 'active', {onlineEnabled: true}],
    [
      'over_daily_limit',
      'active',
      {onlineEnabled: true, perTxnCapPaise: 100_00},
    ],
    ['insufficient_balance', 'active', DEFAULT_LIMITS],
  ] as const)(
    'returns %s when that check and all later ones fail',
    (expected, status, limits) => {
      const state = {
        account: {status, balancePaise: 99_99},
        limits: {...failingLimits, ...limits},
        dailyCapUsedPaise: 0,
      };

      expect(getDeclineCode(state, 100_00, 'online')).toBe(expected);
    },
  );

  test('approves an amount that equals both caps and the balance', () => {
    const state: SpendingState = {
      account: {status: 'active', balancePaise: 100_00},
      limits: {
        ...DEFAULT_LIMITS,
        perTxnCapPaise: 100_00,
        dailyCapPaise: 150_00,
      },
      dailyCapUsedPaise: 50_00,
    };

    expect(getDeclineCode(state, 100_00, 'in_store')).toBeNull();
  });
});

/** Makes payments of one paisa until both channels decline, and returns their count. */
function countApprovedPayments(state: SpendingState): number {
  if (
    getDeclineCode(state, 1, 'online') &&
    getDeclineCode(state, 1, 'in_store')
  ) {
    return 0;
  }
  const nextState = {
    ...state,
    account: {...state.account, balancePaise: state.account.balancePaise - 1},
    dailyCapUsedPaise: state.dailyCapUsedPaise + 1,
  };
  return 1 + countApprovedPayments(nextState);
}

test('the spendable amount is the total that would still be approved today', () => {
  const stateArbitrary = fc.record({
    account: fc.record({
      status: fc.constantFrom('active', 'active', 'frozen'),
      balancePaise: fc.nat(50),
    }),
    limits: fc.record({
      dailyCapPaise: fc.nat(50),
      perTxnCapPaise: fc.nat(50),
      onlineEnabled: fc.boolean(),
      inStoreEnabled: fc.boolean(),
    }),
    dailyCapUsedPaise: fc.nat(30),
  });
  fc.assert(
    fc.property(stateArbitrary, state => {
      expect(getSpendableTodayPaise(state)).toBe(countApprovedPayments(state));
    }),
  );
});

test('the weekly cap is seven times the daily cap', () => {
  expect(getWeeklyCapPaise(500_00)).toBe(3_500_00);
});

test('an override never approves a payment above the balance, or outside 80% to 100% of its amount', () => {
  fc.assert(
    fc.property(
      fc.nat(200),
      fc.integer({min: 11, max: 200}),
      (balancePaise, amountPaise) => {
        const state = {
          account: {status: 'active', balancePaise},
          limits: {...DEFAULT_LIMITS, perTxnCapPaise: 10},
          dailyCapUsedPaise: 0,
        };
        const override = {
          id: 'override',
          status: 'approved',
          amountPaise: 100,
          merchantName: null,
        };

        const {declineCode} = decidePayment(
          state,
          {amountPaise, channel: 'online'},
          [override],
        );

        expect(declineCode === null).toBe(
          amountPaise >= 80 && amountPaise <= Math.min(100, balancePaise),
        );
      },
    ),
  );
});
