import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { NOW, USER_ID } from './render-app';

export const RECORD_ID = '00000000-0000-4000-8000-0000000000a1';

const PHOTO_URL = `https://api.semestay.test/media/${RECORD_ID}`;

/** The first pattern that matches "fieldName:type" gives a field's value. */
const scalarSamples: [RegExp, unknown][] = [
  [/^providerId:/, USER_ID],
  [/:uuid$|Id:string$/, RECORD_ID],
  [/:date-time$/, NOW],
  [/(^to|To|^endDate):date$/, '2027-08-20'],
  [/:date$/, '2027-05-15'],
  [/^month:/, '2027-05'],
  [/^timeZone:/, 'America/Detroit'],
  [/^countryCode:/, 'US'],
  [/^unit:/, '2B'],
  [/^zip:/, '48104'],
  [/^phone:/, '+12025550142'],
  [/email:string$/i, 'zoe@example.com'],
  [/(url|photos):/i, PHOTO_URL],
  [/city:string$/i, 'Ann Arbor, MI'],
  [/name:string$/i, 'Zoë Park'],
  [/:string$/, 'Sunny room, five minutes from campus'],
  [/Cents:/, 950_00],
  [/:(integer|number)$/, 2],
  [/:boolean$/, true],
];

function buildSample(schema, fieldName = '') {
  const [firstAlternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (fieldName === 'nextCursor') return null;
  if (fieldName === 'id' && schema.type === 'string') return randomUUID();
  if (firstAlternative) return buildSample(firstAlternative, fieldName);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  if (schema.type === 'array') {
    const itemCount = schema.minItems || 1;
    return schema.items.enum ?? Array(itemCount).fill(buildSample(schema.items, fieldName));
  }
  if (schema.type === 'object') {
    const recordFields = (schema.required ?? []).map((name) => [name, schema.additionalProperties]);
    const fields = schema.properties ? Object.entries(schema.properties) : recordFields;
    return Object.fromEntries(fields.map(([name, field]) => [name, buildSample(field, name)]));
  }
  const [type] = [schema.format ?? schema.type].flat();
  return scalarSamples.find(([pattern]) => pattern.test(`${fieldName}:${type}`))?.[1];
}

/** A valid response with every optional field present, and every value in a list of enums. */
export function buildSampleResponse(responseSchema: z.ZodType) {
  const jsonSchema = z.toJSONSchema(responseSchema, {
    io: 'input',
    unrepresentable: 'any',
    metadata: z.registry(),
  });
  return responseSchema.parse(buildSample(jsonSchema));
}
