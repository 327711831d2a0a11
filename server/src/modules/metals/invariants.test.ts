import {sumBy, type MetalTrade} from '@potli/common';
import fc from 'fast-check';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  getReconciliation,
  listItems,
} from '../../../../dev/testing/features/accounts';
import {
  getGoldMilligrams,
  MetalTradeClient,
} from '../../../../dev/testing/features/metals';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const metals = new MetalTradeClient(server);

const WALLET_BALANCE_PAISE = 10_000_00;

const sideArbitrary = fc.constantFrom('buy', 'sell');
const stepArbitrary = fc.record({
  order: fc.oneof(
    fc.record({
      side: sideArbitrary,
      amountPaise: fc.integer({min: 1, max: 100_00}),
    }),
    fc.record({
      side: sideArbitrary,
      milligrams: fc.integer({min: 1, max: 300}),
    }),
  ),
  outcome: fc.constantFrom('done', 'done', 'failed'),
});
const priceArbitrary = fc.oneof(
  fc.integer({min: 1_00, max: 200_00}),
  fc.integer({min: 5_000_00, max: 15_000_00}),
);

test('random purchases and sales at one price create neither money nor metal', async () => {
  await fc.assert(
    fc.asyncProperty(
      priceArbitrary,
      fc.array(stepArbitrary, {minLength: 6, maxLength: 12}),
      async (perGramPaise, steps) => {
        const {parent} = await server.createFamily({
          walletBalancePaise: WALLET_BALANCE_PAISE,
        });
        const price = {
          buyPerGramPaise: perGramPaise,
          sellPerGramPaise: perGramPaise,
        };

        for (const {order, outcome} of steps) {
          const response = await metals.placeOrder(parent, order, price);
          expect([200, 422]).toContain(response.status);
          if (response.status === 200) {
            await requireSuccess(metals.settleTrade(response.body, outcome));
          }
        }
        const milligrams = await getGoldMilligrams(parent);
        if (milligrams) {
          await metals.completeTrade(parent, {side: 'sell', milligrams}, price);
        }

        const trades = await listItems<MetalTrade>(parent, '/metal/trades');
        const netMilligrams = sumBy(
          trades.filter(trade => trade.status === 'done'),
          trade =>
            trade.side === 'buy' ? trade.milligrams : -trade.milligrams,
        );
        expect(netMilligrams).toBe(0);
        expect(await parent.getBalance()).toBeLessThanOrEqual(
          WALLET_BALANCE_PAISE,
        );
      },
    ),
    {seed: 20270301, numRuns: 15, endOnFailure: true},
  );

  expect(await getReconciliation(server)).toMatchObject({isConsistent: true});
});
