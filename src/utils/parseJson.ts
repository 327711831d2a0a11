import * as z from 'zod';

const resultsByJson = new WeakMap<object, Map<z.ZodType, unknown>>();

/** A memoized `safeParse`: every reader of one response gets the same object. */
export function parseJson<Data>(
  schema: z.ZodType<Data>,
  json: unknown,
): z.ZodSafeParseResult<Data> {
  if (typeof json !== 'object' || json === null) {
    return schema.safeParse(json);
  }
  const results = resultsByJson.get(json) ?? new Map<z.ZodType, unknown>();
  if (!results.has(schema)) {
    resultsByJson.set(json, results.set(schema, schema.safeParse(json)));
  }
  return results.get(schema) as z.ZodSafeParseResult<Data>;
}
