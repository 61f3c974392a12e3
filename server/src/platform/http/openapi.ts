import { errorReply, field, paramNames, type Endpoint } from '@stewardry/contract';
import * as z from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const BINARY: JsonSchema = { type: 'string', format: 'binary' };

function jsonSchema(schema: z.ZodType, io: 'input' | 'output' = 'input'): JsonSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

function content(schema: JsonSchema, mediaTypes: readonly string[] = ['application/json']): object {
  return { content: Object.fromEntries(mediaTypes.map((type) => [type, { schema }])) };
}

function parameters({ path, params, query, method, access }: Endpoint): object[] {
  const inPath = paramNames(path).map((name) => {
    return { name, in: 'path', required: true, schema: jsonSchema(params?.[name] ?? field.id) };
  });
  const { properties = {}, required = [] } = query ? jsonSchema(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => {
    return { name, in: 'query', required: required.includes(name), schema };
  });
  const key = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } };
  return [...inPath, ...inQuery, ...(method === 'GET' || access === 'public' ? [] : [key])];
}

function requestBody({ body, upload }: Endpoint): object | undefined {
  if (upload === undefined) return body && content(jsonSchema(body));
  const form: JsonSchema = { type: 'object', properties: { [upload]: BINARY }, required: [upload] };
  return content(form, ['multipart/form-data']);
}

function operation(endpoint: Endpoint, tag: string): object {
  const { summary, access, download, reply, status = 200 } = endpoint;
  const answer = download ? content(BINARY, download) : content(jsonSchema(reply, 'output'));
  return {
    summary,
    tags: [tag],
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: parameters(endpoint),
    requestBody: requestBody(endpoint),
    responses: {
      [status]: { description: 'Done', ...answer },
      default: { description: 'Refused', ...content({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function describeApi(endpointsByTag: Record<string, Endpoint[]>, version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [tag, endpoints] of Object.entries(endpointsByTag)) {
    for (const endpoint of endpoints) {
      const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
      (paths[path] ??= {})[endpoint.method.toLowerCase()] = operation(endpoint, tag);
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Stewardry', version },
    paths,
    components: {
      schemas: { Error: jsonSchema(errorReply, 'output') },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
