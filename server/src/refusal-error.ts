import { coreRefusals, type Refusal, type RefusalDefinition } from '@semestay/contract/core';
import type { z } from 'zod';

/** An expected failure, sent to the client as `{ reason, message, fields? }`. */
export class RefusalError extends Error {
  readonly status: number;
  readonly refusal: Refusal;

  constructor(definition: RefusalDefinition, details: Partial<Omit<Refusal, 'reason'>> = {}) {
    super(details.message ?? definition.message);
    this.status = definition.status;
    this.refusal = { reason: definition.reason, message: this.message, fields: details.fields };
  }
}

/** A refusal that the app shows beside the input named `field`. */
export function createFieldRefusal(
  definition: RefusalDefinition,
  field: string,
  message = definition.message,
): RefusalError {
  return new RefusalError(definition, { message, fields: { [field]: message } });
}

/** Parses client input, or throws a 400 refusal with the first problem of each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) {
    if (path.length > 0) fields[String(path[0])] ??= message;
  }
  throw new RefusalError(coreRefusals.invalidInput, {
    message: result.error.issues[0]?.message,
    fields,
  });
}

/** Returns `record`, or throws a 404 refusal when it is missing. */
export function requireFound<Found>(record: Found | undefined): Found {
  if (record === undefined) throw new RefusalError(coreRefusals.notFound);
  return record;
}
