import { errorSchema } from '@hunting/core/api';
import * as z from 'zod';
import type { Route } from './route';

type JsonSchema = z.core.JSONSchema.JSONSchema;

function describe(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const described = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return { ...described, $schema: undefined };
}

function parameters(place: 'path' | 'query', schema?: z.ZodType): object[] {
  const { properties = {}, required = [] } = schema
    ? describe(schema, 'input')
    : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: place === 'path' || required.includes(name),
    schema: property,
  }));
}

function requestBody({ body, upload }: Route): object | undefined {
  const schema = body && describe(body, 'input');
  if (!upload) return schema && { content: { 'application/json': { schema } } };
  const file = { type: 'string', format: 'binary', maxLength: upload.maxBytes };
  if (upload.optional) {
    const parts = { type: 'object', properties: { record: schema, file } };
    return {
      content: {
        'application/json': { schema },
        'multipart/form-data': { schema: parts },
      },
    };
  }
  const withFile = {
    type: 'object',
    properties: { ...schema?.properties, file },
    required: [...(schema?.required ?? []), 'file'],
  };
  return {
    required: true,
    content: { 'multipart/form-data': { schema: withFile } },
  };
}

function operation(route: Route): object {
  const { response, access } = route;
  const optionalToken = route.knowsCaller ? [{}, { bearer: [] }] : [];
  const content =
    typeof response === 'string'
      ? { [response]: {} }
      : { 'application/json': { schema: describe(response, 'output') } };
  return {
    summary: route.summary,
    'x-access': access,
    security: access === 'anyone' ? optionalToken : [{ bearer: [] }],
    parameters: [
      ...parameters('path', route.params),
      ...parameters('query', route.query),
    ],
    requestBody: requestBody(route),
    responses: {
      [route.status ?? 200]: { description: 'Done', content },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function openApiDocument(routes: Route[], version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.url.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[route.method.toLowerCase()] = operation(route);
  }
  const error = {
    'application/json': { schema: describe(errorSchema, 'output') },
  };
  return {
    openapi: '3.1.0',
    info: { title: 'Hunting Federation API', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'Refused or failed', content: error },
      },
    },
  };
}
