import { readFileSync } from 'node:fs';
import path from 'node:path';
import { typedAmountSchema } from '@semestay/contract/core';
import { roomTypeSchema } from '@semestay/contract/listings';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { HairStyle } from './illustrations/portraits';
import { towns, type TownName } from './towns';

const wordListSchema = z.string().transform((words) => words.split(' '));

const personRowSchema = z.object({
  name: z.string(),
  town: z.custom<TownName>().transform((townName) => towns[townName]),
  hairStyle: z.custom<HairStyle>(),
  /** One digit for each answered question. */
  quiz: z
    .string()
    .transform((digits) => Array.from({ length: 8 }, (_, index) => Number(digits[index]) || null)),
  /** Empty for someone who is not looking for roommates. */
  budget: typedAmountSchema.nullable().catch(null),
  badges: wordListSchema,
  bio: z.string(),
});
export type PersonRow = z.infer<typeof personRowSchema>;

const listingRowSchema = z.object({
  provider: z.string(),
  title: z.string(),
  addressLine: z.string(),
  neighborhood: z.string(),
  /** A listing with a ZIP code is placed by it. */
  zip: z.string(),
  roomName: z.string(),
  roomType: roomTypeSchema,
  price: typedAmountSchema,
  deposit: typedAmountSchema,
  spots: z.coerce.number(),
  housemates: z.coerce.number(),
  startsInDays: z.coerce.number(),
  months: z.coerce.number(),
  /** Amenities, and the flags that `buildListing` reads. */
  features: wordListSchema,
  description: z.string(),
});
export type ListingRow = z.infer<typeof listingRowSchema>;

function readRows<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const content = readFileSync(path.join(import.meta.dirname, fileName));
  return z.array(rowSchema).parse(parse(content, { columns: true }));
}

export const readPersonRows = (): PersonRow[] => readRows('people.csv', personRowSchema);
export const readListingRows = (): ListingRow[] => readRows('listings.csv', listingRowSchema);
