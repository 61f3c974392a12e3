import { setImmediate } from 'node:timers/promises';

const ITEMS_BETWEEN_PAUSES = 250;

/** Goes through a long list, pausing now and then so that other requests are answered. */
export async function* paced<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let count = 0;
  for (const item of items) {
    count += 1;
    if (count % ITEMS_BETWEEN_PAUSES === 0) await setImmediate();
    yield item;
  }
}
