import { z } from 'zod';
import { limits } from './limits';

const DEFAULT_PAGE_SIZE = 20;
const limitMessage = `limit must be a whole number from 1 to ${limits.pageSize}.`;

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce
    .number<number>(limitMessage)
    .int(limitMessage)
    .min(1, limitMessage)
    .max(limits.pageSize, limitMessage)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
