import { readFile } from 'node:fs/promises';
import { CHART, csvRows, imported, trialBalance } from '../api/imports/support';
import {
  button,
  DESK,
  expect,
  expectAccessible,
  input,
  openAs,
  sheet,
  test,
  text,
} from './support/app';

async function chooseFile(page, label, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function matchColumn(page, field, column) {
  await page.getByRole('button', { name: new RegExp(`^${field}`) }).click();
  await sheet(page).getByRole('button', { name: column }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function download(page, trigger) {
  const started = page.waitForEvent('download');
  await trigger.click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('a bookkeeper imports a journal, answers its question, and is warned of a second time', async ({
  page,
  institution: { admin },
}) => {
  await imported(admin, 'accounts', CHART);
  const journal = 'Date;Memo;Account;Debit;Credit\n03/04/2026;Water;5400;12,50;\n;;1010;;12,50';
  await openAs(page, admin, '/journal');
  await button(page, 'Import entries').click();
  await expect(text(page, 'Bring your spreadsheet')).toBeVisible();
  await expectAccessible(page);
  await chooseFile(page, 'Choose a file', journal);
  await button(page, 'Preview').click();
  await page.getByRole('button', { name: 'The day' }).click();
  await expect(text(page, '3 Apr 2026 · $12.50')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 1').click();
  await button(sheet(page), 'Import').click();
  await expect(text(page, 'list.csv is saved.')).toBeVisible();
  expect(await trialBalance(admin)).toMatchObject({ 5400: '12.50/0.00' });

  await chooseFile(page, 'Another file', journal.replace('03/04/2026', '2026-04-03'));
  await button(page, 'Preview').click();
  await button(page, 'Import 1').click();
  await expect(text(sheet(page), 'counts everything twice')).toBeVisible();
});

test('a storekeeper matches the columns of a list without a header, and mends what is wrong', async ({
  page,
  institution,
}) => {
  await openAs(page, await institution.addMember('storekeeper'), '/import/items');
  await chooseFile(page, 'Choose a file', 'Tea;T-1\nCoffee;T-1');
  await matchColumn(page, 'SKU', 'Column B');
  await matchColumn(page, 'Name', 'Column A');
  await input(page, 'Unit for all rows').fill('box');
  await expectAccessible(page);
  await button(page, 'Preview').click();
  await expect(text(page, '“T-1” is in row 1 already')).toBeVisible();

  await chooseFile(page, 'Choose it again', 'Tea;T-1\nCoffee;C-1');
  await button(page, 'Preview').click();
  await button(page, 'Import 2').click();
  await button(page, 'Open Items').click();
  await expect(text(page, 'Coffee')).toBeVisible();
});

test('a list is exported as it is searched, and a template can be downloaded', async ({
  page,
  institution: { admin },
}) => {
  await imported(admin, 'suppliers', 'name,phone\nAcme,0123\nBolt,0456');
  await page.setViewportSize(DESK);
  await openAs(page, admin, '/suppliers');
  await expect(text(page, 'Bolt')).toBeVisible();
  await page.getByRole('main').locator('input').fill('acme');
  await expect(text(page, 'Bolt')).toBeHidden();
  await button(page, 'Export').click();
  const { name, bytes } = await download(page, button(sheet(page), 'CSV'));
  expect(name).toMatch(/^suppliers-[\d-]+\.csv$/);
  expect(csvRows(bytes)).toMatchObject([{ Name: 'Acme', Phone: '0123' }]);

  await button(page, 'Import').click();
  const template = await download(page, button(page, 'CSV'));
  expect(template.bytes.toString()).toContain('Name,Tax number,Phone');
});
