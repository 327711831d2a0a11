import fc from 'fast-check';
import {ledgerKindSchema} from '../schemas/ledger';
import {sumBy} from '../values/arithmetic';
import {calculateTotals} from './totals';

fc.configureGlobal({seed: 20270301, numRuns: 500});

test.each([
  ['topup', 100, {}],
  ['transfer', 100, {earnedPaise: 100}],
  ['transfer', -100, {movedBackPaise: 100}],
  ['allowance', 100, {earnedPaise: 100}],
  ['reward', 100, {earnedPaise: 100}],
  ['jar_move', -100, {savedPaise: 100}],
  ['jar_move', 100, {savedPaise: -100}],
  ['metal_buy', -100, {savedPaise: 100}],
  ['metal_sell', 100, {savedPaise: -100}],
  ['card_spend', -100, {spentPaise: 100}],
  ['card_refund', 100, {refundedPaise: 100}],
] as const)('counts %s of %d paise as %j', (kind, amountPaise, expected) => {
  expect(calculateTotals([{kind, amountPaise}])).toEqual({
    ...calculateTotals([]),
    ...expected,
  });
});

test('the signed sum of the totals is the change in the balance', () => {
  const movementArbitrary = fc.record({
    id: fc.constantFrom('first', 'second', 'third'),
    kind: fc.constantFrom(
      ...ledgerKindSchema.exclude(['topup', 'wallet_withdrawal', 'correction'])
        .options,
    ),
    amountPaise: fc.integer({min: -1_000_00, max: 1_000_00}),
  });
  fc.assert(
    fc.property(fc.array(movementArbitrary), movements => {
      const {
        earnedPaise,
        savedPaise,
        spentPaise,
        refundedPaise,
        movedBackPaise,
      } = calculateTotals(movements);

      expect(
        earnedPaise + refundedPaise - movedBackPaise - savedPaise - spentPaise,
      ).toBe(sumBy(movements, movement => movement.amountPaise));
    }),
  );
});
