import type { Endpoint, EndpointInput } from '@care/domain/api/endpoint';
import { validateInput } from '@care/domain/validation/validate-input';
import type { FastifyRequest } from 'fastify';
import { NumberSchema, ObjectSchema, type Schema } from 'yup';

import { ApiError } from './api-error.ts';

/** Converts the query values that `schema` declares as numbers, if they consist of digits. */
function convertQueryNumbers(schema: Schema | undefined, query: unknown): unknown {
  if (!(schema instanceof ObjectSchema)) return query;
  const entries = Object.entries(query as Record<string, unknown>).map(([name, value]) => {
    const isNumber = schema.fields[name] instanceof NumberSchema && /^\d+$/.test(String(value));
    return [name, isNumber ? Number(value) : value];
  });
  return Object.fromEntries(entries);
}

function parsePart(partName: string, schema: Schema | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = validateInput(schema, input);
  if (!result.isValid) throw new ApiError('INVALID_REQUEST', `${partName}: ${result.description}`);
  return result.value;
}

export function parseRequest<Definition extends Endpoint>(
  endpoint: Definition,
  request: FastifyRequest,
): EndpointInput<Definition> {
  return {
    params: parsePart('params', endpoint.params, request.params),
    query: parsePart('query', endpoint.query, convertQueryNumbers(endpoint.query, request.query)),
    body: parsePart('body', endpoint.body, request.body),
  } as EndpointInput<Definition>;
}
