import { z } from 'zod';

const FILE = { type: 'string', contentMediaType: 'application/octet-stream' };
const ERROR = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

function jsonSchemaOf(schema) {
  const { $schema: _dialect, ...rest } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return rest;
}

const content = (type, schema) => ({ [type]: { schema } });

function parametersOf({ path, query }) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...inPath, ...inQuery];
}

function contentOf({ body, images, raw }) {
  if (raw) return content('*/*', FILE);
  if (!images) return body && content('application/json', jsonSchemaOf(body));
  const fields = body ? jsonSchemaOf(body) : { type: 'object' };
  const files = images.max > 1 ? { type: 'array', items: FILE, maxItems: images.max } : FILE;
  return content('multipart/form-data', { ...fields, properties: { ...fields.properties, [images.field]: files } });
}

function operationOf(route) {
  const body = contentOf(route);
  return {
    summary: route.summary,
    tags: [route.path.split('/')[1]],
    description: `Who may call it: ${route.who.name ?? route.who}.`,
    security: route.who === 'anyone' ? [] : [{ bearer: [] }],
    parameters: parametersOf(route),
    ...(body && { requestBody: { required: true, content: body } }),
    responses: { '2XX': { description: 'Done.' }, default: { $ref: '#/components/responses/Error' } },
  };
}

/** The OpenAPI document of the route table, made from the very schemas that check requests. */
export function openApiOf(routes, version) {
  const paths = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Lotwarden', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'Refused or failed.', content: content('application/json', jsonSchemaOf(ERROR)) },
      },
    },
  };
}
