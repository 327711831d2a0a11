import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  metalSchema,
  multiplyAndDivide,
  type Metal,
  type NewMetalPrice,
} from '@potli/common';
import {INITIAL_PRICES, type FakeOperator} from '../server/FakeOperator';
import type {DemoStep} from './demoSteps';

/** A rising price with waves of several lengths. It equals the initial price at `ageMs` 0. */
function generatePrice(metal: Metal, ageMs: number): NewMetalPrice {
  const dayCount = (ageMs / DAY_MS) * (metal === 'gold' ? 1 : 1.3);
  const basisPoints = Math.round(
    10_000 -
      3.5 * dayCount +
      220 * Math.sin(dayCount / 23) -
      90 * Math.sin(dayCount / 5.3) +
      30 * Math.sin(dayCount * 1.1) +
      8 * Math.sin(dayCount * 7),
  );
  const {buyPerGramPaise, sellPerGramPaise} = INITIAL_PRICES[metal];
  return {
    metal,
    buyPerGramPaise: multiplyAndDivide(
      buyPerGramPaise,
      basisPoints,
      10_000,
      'nearest',
    ),
    sellPerGramPaise: multiplyAndDivide(
      sellPerGramPaise,
      basisPoints,
      10_000,
      'nearest',
    ),
  };
}

function getIntervalMs(ageMs: number): number {
  if (ageMs < 7 * DAY_MS) {
    return 2 * HOUR_MS;
  }
  return ageMs < 30 * DAY_MS ? 6 * HOUR_MS : DAY_MS;
}

/** Publishes the generated prices of `instant`, in a history that ends at `end`. */
export async function publishPastPrices(
  operator: FakeOperator,
  instant: Date,
  end: Date,
): Promise<void> {
  await Promise.all(
    metalSchema.options.map(metal =>
      operator.publishPrice(
        generatePrice(metal, end.getTime() - instant.getTime()),
      ),
    ),
  );
}

/** Plans a year of prices, as dense as the charts need. */
export function planPriceHistory(
  operator: FakeOperator,
  end: Date,
): DemoStep[] {
  const steps: DemoStep[] = [];
  for (let ageMs = 0; ageMs <= 365 * DAY_MS; ageMs += getIntervalMs(ageMs)) {
    const instant = addMilliseconds(end, -ageMs);
    steps.push({
      instant,
      runStep: () => publishPastPrices(operator, instant, end),
    });
  }
  return steps;
}
