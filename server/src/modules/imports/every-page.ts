import type { Page } from '@stewardry/contract';

const PAGE_SIZE = 500;

export interface Paging {
  limit: number;
  cursor: string | null;
}

export async function* everyPage<Item>(
  list: (paging: Paging) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await list({ limit: PAGE_SIZE, cursor });
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor !== null);
}

/** The archived records first, so that of two with one name, an index keeps the one in use. */
export async function* archivedToo<Item>(
  list: (query: Paging & { archived: boolean }) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  for (const archived of [true, false]) yield* everyPage((paging) => list({ ...paging, archived }));
}

export async function allOf<Item>(pages: AsyncIterable<Item[]>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const page of pages) items.push(...page);
  return items;
}
