const LIMITS = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum', more: 'exclusiveMinimum' },
  array: { min: 'minItems', max: 'maxItems' },
};

/** A yup description as JSON Schema. */
function toJsonSchema({ type, nullable, oneOf = [], tests = [], fields, innerType, meta }) {
  if (!['object', 'array', 'string', 'number', 'boolean'].includes(type)) return { ...meta };
  const name = tests.some((test) => test.name === 'integer') ? 'integer' : type;
  const limits = tests.flatMap(({ params }) => Object.entries(params ?? {})).filter(([key]) => LIMITS[type]?.[key]);
  const properties = Object.entries(fields ?? {});
  return {
    type: nullable ? [name, 'null'] : name,
    ...meta,
    ...Object.fromEntries(limits.map(([key, value]) => [LIMITS[type][key], value])),
    ...(oneOf.length > 0 && { enum: nullable ? [...oneOf, null] : oneOf }),
    ...(innerType && { items: toJsonSchema(innerType) }),
    ...(fields && {
      properties: Object.fromEntries(properties.map(([key, field]) => [key, toJsonSchema(field)])),
      required: properties.filter(([, field]) => field.optional === false).map(([key]) => key),
    }),
  };
}

function parameters(schema, place) {
  if (!schema) return [];
  const { properties, required } = toJsonSchema(schema.describe());
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
}

function requestBody({ body, upload }) {
  const schema = body ? toJsonSchema(body.describe()) : { type: 'object' };
  const file = upload && {
    [upload.field]: { type: 'string', format: 'binary', description: `At most ${upload.megabytes} MB` },
  };
  const content = {
    ...(body && { 'application/json': { schema } }),
    ...(upload && { 'multipart/form-data': { schema: { ...schema, properties: { ...schema.properties, ...file } } } }),
  };
  return body || upload ? { content } : undefined;
}

const operation = (route) => ({
  tags: [route.tag],
  summary: route.summary,
  description: `Access: ${route.access}.`,
  security: route.access === 'guest' ? [] : [{ bearer: [] }, ...(route.access === 'either' ? [{}] : [])],
  parameters: [...parameters(route.params, 'path'), ...parameters(route.query, 'query')],
  requestBody: requestBody(route),
  responses: {
    [route.status ?? 200]: {
      description: 'Done',
      ...(route.status !== 204 && { content: { [route.produces ?? 'application/json']: {} } }),
    },
    '4XX': {
      description: 'Refused',
      content: { 'application/json': { schema: { $ref: '#/components/schemas/Refusal' } } },
    },
  },
});

const TEXT = { type: 'string' };
const ERROR = {
  type: 'object',
  properties: { code: TEXT, message: TEXT, fields: { type: 'object', additionalProperties: TEXT } },
};

export function describeApi(routes) {
  const paths = {};
  for (const route of routes) (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operation(route);
  return {
    openapi: '3.1.0',
    info: { title: 'Visitor Companion API', version: '1' },
    servers: [{ url: '/api' }],
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: { Refusal: { type: 'object', properties: { error: ERROR } } },
    },
    paths,
  };
}
