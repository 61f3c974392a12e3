import * as z from 'zod';
import { endpoint } from '../core';
import { itemsApi } from '../stock';

export const scan = z.object({
  /** What was read from the photo, likeliest first. */
  candidates: z.array(z.string()),
  item: itemsApi.lookup.reply.nullable(),
});
export type Scan = z.output<typeof scan>;

export const scanApi = {
  photo: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/items/scan',
    access: 'member',
    summary: 'Read the barcodes in a photo and find their item',
    upload: 'photo',
    reply: scan,
  }),
};
