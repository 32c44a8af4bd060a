import { z } from 'zod';

import { countCodePoints, sanitizeText } from './text';

const VALIDATION_CODES = [
  'required',
  'too_long',
  'duplicate_name',
  'future_date',
  'invalid',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

/** The first violated rule of each invalid field, by field name. */
export type FieldErrors = Partial<Record<string, ValidationCode>>;

export class ValidationError extends Error {
  readonly fieldErrors: FieldErrors;

  constructor(fieldErrors: FieldErrors) {
    super(`Invalid fields: ${JSON.stringify(fieldErrors)}`);
    this.name = 'ValidationError';
    this.fieldErrors = fieldErrors;
  }
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine(text => countCodePoints(text) <= maxLength, 'too_long');
}

/** Returns the sanitized `fields`, or throws a `ValidationError`. */
export function parseFields<Fields>(
  schema: z.ZodType<Fields>,
  fields: unknown,
): Fields {
  const result = schema.safeParse(fields);
  if (result.success) {
    return result.data;
  }
  const fieldErrors: FieldErrors = {};
  for (const { path, message } of result.error.issues) {
    fieldErrors[String(path.at(-1))] ??=
      VALIDATION_CODES.find(code => code === message) ?? 'invalid';
  }
  throw new ValidationError(fieldErrors);
}
