import { lowStockNotices, openStore } from '../api/stock/store';
import {
  button,
  expect,
  expectAccessible,
  input,
  openAs,
  pick,
  sheet,
  test,
  text,
} from './support/app';

test('issuing from an empty warehouse is refused, and the stock stays at 0', async ({
  page,
  server,
}) => {
  const store = await openStore(server);
  const item = await store.addItem({ name: 'Chalk' });
  await openAs(page, store.admin, `/items/${item}`);
  await button(page, 'Issue').click();
  await pick(page, 'Warehouse', 'Store A');
  await input(page, 'Quantity, line 1').fill('1');
  await button(page, 'Issue stock').click();

  await expect(text(page, 'Not enough stock: Store A has 0 box of Chalk.')).toBeVisible();
  await expect(input(page, 'Quantity, line 1')).toHaveValue('1');
  expect((await store.levels(item)).all).toBe('0');
});

test('a hand-scanned item issued down to its level shows Low stock, and tells the storekeeper', async ({
  page,
  server,
}) => {
  const store = await openStore(server);
  const keeper = await store.addMember('storekeeper');
  const item = await store.addItem({
    name: 'Toner',
    barcode: '0015839000060',
    reorderLevel: 5,
    inA: 6,
  });
  await openAs(page, keeper, '/items');
  await input(page, 'Name, SKU or barcode').pressSequentially('015839000060\n');
  await button(page, 'Issue').click();
  await input(page, 'Quantity, line 1').fill('1');
  await expect(text(page, 'Store A: 6 box now, 5 after')).toBeVisible();
  await button(page, 'Issue stock').click();

  await expect(button(page, 'Reorder')).toBeVisible();
  await expect(text(page, /^Low stock$/)).toBeVisible();
  expect(await lowStockNotices(keeper, item)).toMatchObject([{ text: 'Low stock: Toner' }]);
});

test('a count is entered over two sittings, reviewed and posted', async ({ page, server }) => {
  const store = await openStore(server);
  const pens = await store.addItem({ name: 'Pens', inA: 20 });
  const pads = await store.addItem({ name: 'Pads', inA: 10 });
  await store.addItem({ name: 'Clips', sku: 'CLP', inA: 7 });
  await store.addItem({ name: 'Pencils', inA: 5 });
  const enter = async (qty) => {
    await input(sheet(page), 'Counted quantity').fill(qty);
    await button(sheet(page), /^Save/).click();
  };
  await openAs(page, store.admin, '/counts');
  await expect(text(page, 'No counts yet')).toBeVisible();
  await button(page, 'Start a count').click();
  await pick(page, 'Warehouse', 'Store A');
  await button(sheet(page), 'Start a count').click();
  await page.getByRole('button', { name: /^Pencils/ }).click();
  await enter('5');
  await expect(text(sheet(page), 'Expected 20 box')).toBeVisible();
  await enter('18');
  await expect(text(page, '2 of 4 counted')).toBeVisible();

  await page.reload();
  await expect(text(page, '2 of 4 counted')).toBeVisible();
  await expectAccessible(page);
  await input(page, 'Name, SKU or barcode').pressSequentially('clp\n');
  await enter('7');
  await expect(text(page, '3 of 4 counted')).toBeVisible();
  await button(page, 'Review differences').click();
  await expect(page.getByRole('button', { name: /^Pens.*−2/ })).toBeVisible();
  await button(page, 'Post count').click();
  await button(sheet(page), 'Post count').click();

  await expect(text(page, 'Posted by Test admin')).toBeVisible();
  expect([(await store.levels(pens)).all, (await store.levels(pads)).all]).toEqual(['18', '10']);
});

test('an item opened and saved unchanged keeps a reorder level of 2500 in each language', async ({
  page,
  server,
}) => {
  const { admin, addItem } = await openStore(server);
  const item = await addItem({ reorderLevel: 2500 });
  for (const [language, save] of Object.entries({ en: 'Save', ar: 'حفظ' })) {
    await openAs(page, admin, `/items/${item}/edit`, { language });
    await button(page, save).click();
    await expect(page).toHaveURL(new RegExp(`${item}$`));
  }
  expect(await admin.get(`/items/${item}`)).toMatchObject({ reorderLevel: '2500', version: 3 });
});
