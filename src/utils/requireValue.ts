/** Returns `value`, which the caller's position in the component tree guarantees. */
export function requireValue<Value>(
  value: Value | null | undefined,
  name: string,
): Value {
  if (value === null || value === undefined) {
    throw new Error(`${name} is not available`);
  }
  return value;
}
