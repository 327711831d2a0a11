import {z} from 'zod';

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** Checks a response against `schema`, and drops every field that it does not name. A schema is compiled on first use. */
export function compileSerializer({
  schema,
}: {
  schema: z.ZodType;
}): (body: unknown) => string {
  return body => {
    const compiledSchema =
      compiledSchemas.get(schema) ?? z.compile(z.output(schema));
    compiledSchemas.set(schema, compiledSchema);
    return JSON.stringify(compiledSchema.parse(body));
  };
}
