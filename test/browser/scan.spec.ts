import { setUpBuyer } from '../api/purchases/buyer';
import { barcodePhoto } from '../support/barcode-photo';
import { button, expect, input, openAs, sheet, test, text } from './support/app';

const PAPER = { sku: 'PAP-A4', name: 'Copy paper', unit: 'ream' };

async function takePhoto(page, buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Take a photo').click();
  await (await chooser).setFiles({ name: 'photo', mimeType, buffer });
}

test('a photo finds its item, which is then issued with just a quantity', async ({
  page,
  institution: { admin },
}) => {
  const { id: itemId } = await admin.post('/items', { ...PAPER, barcode: '0015839000060' });
  const { id: warehouseId } = await admin.post('/warehouses', { name: 'Main store' });
  await admin.post('/movements', { kind: 'receive', itemId, warehouseId, qty: 10 });
  await openAs(page, admin, '/scan');
  await takePhoto(page, await barcodePhoto('015839000060', { format: 'UPCA' }, 15));

  await expect(text(page, 'Copy paper')).toBeVisible();
  await button(page, 'Issue').click();
  await input(page, /^Quantity/).fill('3');
  await button(page, /^(Issue|Save)/)
    .last()
    .click();
  await expect.poll(async () => (await admin.get(`/items/${itemId}`)).onHand).toBe('7');
});

test('an unknown barcode can be attached to an item', async ({ page, institution: { admin } }) => {
  const item = await admin.post('/items', PAPER);
  await openAs(page, admin, '/scan');
  await takePhoto(page, await barcodePhoto('BOX-77'));
  await expect(text(page, 'No item has this barcode')).toBeVisible();
  await button(page, 'Attach it to an item').click();
  await sheet(page).getByRole('button', { name: 'Copy paper' }).click();
  await expect(page).toHaveURL(`/items/${item.id}`);
  expect((await admin.get(`/items/${item.id}`)).barcode).toBe('BOX-77');
});

test('a scan while receiving moves to the quantity of its line', async ({ page, institution }) => {
  const buyer = await setUpBuyer(institution);
  const order = await buyer.sentOrder();
  const { sku } = await buyer.admin.get(`/items/${order.lines[0].itemId}`);
  await openAs(page, buyer.admin, `/orders/${order.id}/receive`);
  await button(page, 'Scan a barcode').click();
  await takePhoto(page, await barcodePhoto(sku));
  await expect(input(page, 'Quantity of Beaker')).toBeFocused();
});

for (const sku of ['PAP-A4', 'ورق-80']) {
  test(`the printed label of ${sku} scans back to its item`, async ({
    page,
    context,
    institution: { admin },
  }) => {
    const item = await admin.post('/items', { ...PAPER, sku });
    await openAs(page, admin, `/items/${item.id}`);
    await button(page, 'More actions').click();
    await button(page, /^Print.* label/)
      .first()
      .click();
    const printed = await context.newPage();
    await printed.setContent(await page.locator('#printed-document').getAttribute('srcdoc'));
    const picture = await printed.locator('.label').first().screenshot();

    await page.goto('/scan');
    await takePhoto(page, picture, 'image/png');
    await expect(page).toHaveURL(`/items/${item.id}`);
  });
}

test('with the camera denied, SKU search takes the place of scanning', async ({
  page,
  context,
  institution: { admin },
}) => {
  const item = await admin.post('/items', PAPER);
  // Granting nothing denies everything.
  await context.grantPermissions([]);
  await openAs(page, admin);
  await page.getByRole('tab', { name: 'SKU search' }).click();
  await expect(text(page, "The camera isn't allowed")).toBeVisible();
  await expect(button(page, 'Take a photo')).toBeHidden();
  const searched = page.waitForResponse(/items\?.*limit=1\b/);
  await page.getByRole('searchbox').pressSequentially('paper\n');
  await searched;
  await expect(text(page, 'Copy paper')).toBeVisible();
  await page.getByRole('searchbox').fill('pap-a4');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`/items/${item.id}`);
});
