import { labelsApi, scanApi } from '@stewardry/contract/barcodes';
import { findItemByCodes } from '#modules/stock';
import { gate, rawRoute, readUpload, Refusal, type Route } from '#platform';
import { drawLabels } from './labels';
import { readPhoto } from './read-photo';

const MAX_MEGABYTES = 20;
const PHOTOS_AT_ONCE = 12;

const amongFewPhotos = gate(PHOTOS_AT_ONCE);

export const barcodesRoutes: Route[] = [
  rawRoute(scanApi.photo, async (exchange) => {
    await exchange.transact('read', () => undefined);
    const candidates = await amongFewPhotos(async () => {
      const photo = await readUpload(exchange, MAX_MEGABYTES * 2 ** 20);
      if (photo) return readPhoto(photo.bytes);
      throw new Refusal(413, 'barcodes.tooLarge', {
        field: 'photo',
        params: { limit: MAX_MEGABYTES },
      });
    });
    const found = await exchange.transact('read', (ctx) => findItemByCodes(ctx, candidates));
    const matchFirst = found ? [...new Set([found.code, ...candidates])] : candidates;
    await exchange.sendJson(
      exchange.serialize({ candidates: matchFirst, item: found?.item ?? null }),
    );
  }),
  rawRoute(labelsApi.draw, async (exchange) => {
    const labels = await exchange.transact('read', (ctx, { body }) =>
      drawLabels(ctx, body.itemIds),
    );
    await exchange.sendJson(exchange.serialize(labels));
  }),
];
