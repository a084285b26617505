import { ArraySchema, ObjectSchema, Schema, ValidationError } from 'yup';

export type ValidationResult<Value> =
  | { isValid: true; value: Value }
  /** `description` names the path and the failed test, never the value. */
  | { isValid: false; description: string };

function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Drops undeclared keys, which yup keeps in strict mode, and sets absent nullable keys to null. */
export function copyDeclaredKeys(schema: unknown, input: unknown): unknown {
  if (schema instanceof ObjectSchema && isPlainObject(input)) {
    const copy: Record<string, unknown> = {};
    for (const [key, field] of Object.entries(schema.fields)) {
      const value = copyDeclaredKeys(field, input[key]);
      if (value !== undefined) copy[key] = value;
    }
    return copy;
  }
  if (schema instanceof ArraySchema && Array.isArray(input)) {
    return input.map((item) => copyDeclaredKeys(schema.innerType, item));
  }
  if (!(schema instanceof Schema)) return input;
  if (input === undefined && schema.spec.nullable) return null;
  if (schema.type === 'mixed') return input;

  // yup prints a value of the wrong type, which overflows the stack if it is deeply nested.
  if (Array.isArray(input)) return [];
  return isPlainObject(input) ? {} : input;
}

/** Validates untrusted `input` without casting: "12" is not a number. */
export function validateInput<Value>(
  schema: Schema<Value>,
  input: unknown,
): ValidationResult<Value> {
  try {
    // An object schema accepts undefined but not null, so an absent input is validated as null.
    const value = schema.validateSync(copyDeclaredKeys(schema, input ?? null), {
      strict: true,
      disableStackTrace: true,
    });
    return { isValid: true, value };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return {
      isValid: false,
      description: `path="${error.path ?? ''}" failed test "${error.type ?? ''}"`,
    };
  }
}
