import type {RouteRequest} from './routeRequest';

// Derives invalid requests from a route's OpenAPI operation, so a new field is
// covered as soon as its schema declares it.

const INVALID_NUMBERS = [-1, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const INVALID_TEXTS = ['a\u0000b', 'x'.repeat(2_000)];
const INVALID_TEXTS_BY_FORMAT = {
  uuid: ['1', 'zzzzzzzz-zzzz-4zzz-8zzz-zzzzzzzzzzzz'],
  date: ['2027-02-29', '2027-13-01', '0000-01-01', '9999-12-31', '1/3/2027'],
};
const INVALID_TEXTS_BY_NAME = {
  cursor: INVALID_TEXTS_BY_FORMAT.uuid,
  dueTime: ['24:00', '12:60', '9:00'],
  month: ['2027-13', '0000-01'],
};
const SAMPLES_BY_TYPE = {
  null: null,
  boolean: true,
  integer: 1,
  string: '1',
  array: [],
  object: {},
};

export interface InvalidRequest {
  request: RouteRequest;
  /** The `field` that the error must name. */
  field: string;
  value: unknown;
}

function listOutOfRangeValues(name: string, schema) {
  if (schema.type === 'integer') {
    return INVALID_NUMBERS;
  }
  return [
    ...INVALID_TEXTS,
    ...(INVALID_TEXTS_BY_FORMAT[schema.format] ??
      INVALID_TEXTS_BY_NAME[name] ??
      []),
  ];
}

function listInvalidJsonValues(name: string, schema) {
  const variants = schema.anyOf ?? [schema];
  const wrongTypeValues = Object.entries(SAMPLES_BY_TYPE)
    .filter(([type]) => !variants.some(variant => variant.type === type))
    .map(([, value]) => value);
  const loneSurrogate = '\ud83d';
  return [
    ...wrongTypeValues,
    ...listOutOfRangeValues(name, variants[0]),
    loneSurrogate,
  ];
}

/** Returns the schemas of an object's properties, an array's first item or a record's entries. */
function getNestedSchemas(schema, validValue) {
  if (schema.type === 'array') {
    return {0: schema.items};
  }
  if (schema.propertyNames) {
    return Object.fromEntries(
      Object.keys(validValue).map(name => [name, schema.additionalProperties]),
    );
  }
  return schema.properties ?? {};
}

/** Lists copies of `validJson` in which one nested field is invalid or missing. */
function listInvalidJson(schema, validJson) {
  const replaceField = (name: string, value: unknown) =>
    Array.isArray(validJson)
      ? validJson.with(Number(name), value)
      : {...validJson, [name]: value};
  return Object.entries(getNestedSchemas(schema, validJson)).flatMap(
    ([name, fieldSchema]) => {
      const values = listInvalidJsonValues(name, fieldSchema);
      if (schema.required?.includes(name) && !schema.propertyNames) {
        values.push(undefined);
      }
      return [
        ...values.map(value => ({
          field: name,
          value,
          json: replaceField(name, value),
        })),
        ...listInvalidJson(fieldSchema, validJson[name]).map(nested => ({
          field: `${name}.${nested.field}`,
          value: nested.value,
          json: replaceField(name, nested.json),
        })),
      ];
    },
  );
}

export function listInvalidBodyFields(
  request: RouteRequest,
  operation,
): InvalidRequest[] {
  const schema =
    operation.requestBody?.content['application/json'].schema ?? {};
  return listInvalidJson(schema, request.body).map(({field, value, json}) => ({
    field,
    value,
    request: {...request, body: json},
  }));
}

function listInvalidParameterValues({in: location, name, schema, required}) {
  const values = listOutOfRangeValues(name, schema);
  if (location === 'path') {
    return values.map(encodeURIComponent);
  }
  if (location === 'header') {
    return [
      ...INVALID_TEXTS_BY_FORMAT.uuid,
      '',
      ...(required ? [undefined] : []),
    ];
  }
  // A query omits an empty array, and repeats the parameter for a longer one.
  return [...values, ['1', '2'], ...(required ? [[]] : [])];
}

export function listInvalidParameters(
  request: RouteRequest,
  operation,
): InvalidRequest[] {
  return (operation.parameters ?? []).flatMap(parameter =>
    listInvalidParameterValues(parameter).map(value => ({
      field: parameter.name,
      value,
      request: {
        ...request,
        [parameter.in]: {...request[parameter.in], [parameter.name]: value},
      },
    })),
  );
}
