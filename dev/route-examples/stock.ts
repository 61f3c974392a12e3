import sharp from 'sharp';
import { addAndRead, addReadAndEdit, type Example, type Examples } from './example';
import { newId, unique, type Scene } from './records';

async function openCount(scene: Scene): Promise<Example> {
  const { id } = await scene.api.post('/counts', { warehouseId: await newId(scene, 'warehouses') });
  await scene.api.post(`/counts/${id}/lines`, { lines: [{ itemId: scene.itemId, countedQty: 2 }] });
  return { id };
}

export const STOCK_EXAMPLES: Examples = {
  ...addReadAndEdit('warehouses'),
  ...addReadAndEdit('items'),
  'POST /items/proposals': () => ({ body: { name: unique(), unit: 'box' } }),
  'POST /items/labels': ({ itemId }) => ({ body: { itemIds: [itemId] } }),
  'GET /items/lookup': async (scene) => {
    const barcode = unique();
    await newId(scene, 'items', { barcode });
    return { query: { barcode } };
  },
  'POST /items/scan': async () => {
    return {
      file: await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
        .png()
        .toBuffer(),
    };
  },
  ...addAndRead('movements'),
  'POST /movements/batch': ({ warehouseId, departmentId, itemId }) => ({
    body: { kind: 'issue', warehouseId, departmentId, lines: [{ itemId, qty: 1 }] },
  }),
  'POST /counts': async (scene) => ({ body: { warehouseId: await newId(scene, 'warehouses') } }),
  'GET /counts/:id': openCount,
  'POST /counts/:id/lines': async (scene) => ({
    ...(await openCount(scene)),
    body: { lines: [{ itemId: scene.itemId, countedQty: 3 }] },
  }),
  'POST /counts/:id/post': openCount,
  'POST /counts/:id/cancel': openCount,
};
