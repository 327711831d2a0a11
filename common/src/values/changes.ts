/** Returns the fields of `change` that are set and differ from those of `current`. */
export function pickChangedFields<Change extends object>(
  current: {[Name in keyof Change]?: unknown},
  change: Change,
): Partial<Change> {
  const entries = Object.entries(change).filter(
    ([name, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(current[name as keyof Change]),
  );
  return Object.fromEntries(entries) as Partial<Change>;
}

export function hasFields(value: object): boolean {
  return Object.keys(value).length > 0;
}
