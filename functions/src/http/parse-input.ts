import type * as z from 'zod';

import { ApiError } from './api-error';

/** Validates a request's body or query, and throws a 400 that names the first invalid parameter. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const parameter = issue?.path.join('.') || 'body';
  throw new ApiError({ error: 'invalidParameter', parameter }, `${parameter}: ${issue?.message}`);
}
