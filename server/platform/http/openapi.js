import { z } from 'zod';

const REFUSAL = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
const UPLOAD = { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } };

const schemaOf = (schema) => ({
  ...z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
  $schema: undefined,
});
const json = (schema) => ({ 'application/json': { schema: schemaOf(schema) } });

function parametersOf({ method, url, query }) {
  const { properties = {}, required = [] } = query ? schemaOf(query) : {};
  return [
    ...[...url.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(method === 'GET' ? [] : [{ name: 'X-Request-Id', in: 'header', schema: { type: 'string', format: 'uuid' } }]),
  ];
}

function operationOf(route) {
  const body = route.upload ? { 'multipart/form-data': { schema: UPLOAD } } : route.body && json(route.body);
  return {
    summary: route.summary,
    description: route.access === 'manager' ? 'Managers only.' : undefined,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: parametersOf(route),
    requestBody: body && { required: true, content: body },
    responses: {
      [route.status ?? 200]: {
        description: 'Done',
        content: route.produces ? { [route.produces]: {} } : json(route.answer),
      },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

/** The OpenAPI document of a route table. */
export function describeApi(routes, { publicUrl }) {
  const paths = {};
  for (const route of routes) {
    (paths[route.url.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Linteau', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { refusal: { description: 'Refused', content: json(REFUSAL) } },
    },
  };
}
