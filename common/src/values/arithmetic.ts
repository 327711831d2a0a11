export type Rounding = 'down' | 'nearest' | 'up';

/**
 * Computes `value * multiplier / divisor` exactly, for non-negative integers.
 * `nearest` rounds a half up.
 */
export function multiplyAndDivide(
  value: number,
  multiplier: number,
  divisor: number,
  rounding: Rounding,
): number {
  const product = BigInt(value) * BigInt(multiplier);
  const offsets = {down: 0, nearest: Math.floor(divisor / 2), up: divisor - 1};
  return Number((product + BigInt(offsets[rounding])) / BigInt(divisor));
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a function that takes up to `maximum` from what remains of `total`, and returns what it took. */
export function createAllocator(total: number): (maximum: number) => number {
  let remainder = total;
  return maximum => {
    const part = Math.min(maximum, remainder);
    remainder -= part;
    return part;
  };
}

/** Rounds the quotient to a multiple of `stepPaise`. */
export function divideToStep(
  amountPaise: number,
  divisor: number,
  stepPaise: number,
  rounding: Rounding,
): number {
  return (
    multiplyAndDivide(amountPaise, 1, divisor * stepPaise, rounding) * stepPaise
  );
}
