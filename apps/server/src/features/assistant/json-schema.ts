import type { JsonSchema } from './ai-client.ts';

/** Structured output requires `additionalProperties: false`. Every property is required. */
export function createObjectSchema(properties: Record<string, JsonSchema>): JsonSchema {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

/** The provider rejects the `nullable` keyword. */
export function createNullableSchema(schema: JsonSchema): JsonSchema {
  return { anyOf: [schema, { type: 'null' }] };
}
