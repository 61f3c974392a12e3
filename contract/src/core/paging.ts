import * as z from 'zod';
import * as field from './field';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const listQuery = z.object({
  limit: field.integer(1, MAX_PAGE_SIZE).optional(),
  cursor: field.optional(field.text(2000)),
  q: field.optional(field.text(200)),
});
export type ListQuery = z.output<typeof listQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
