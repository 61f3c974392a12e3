import { setUpPayer } from '../api/payables/payer';
import {
  button,
  DESK,
  expect,
  expectAccessible,
  input,
  openAs,
  pick,
  sheet,
  test,
  text,
} from './support/app';

test('finance records an invoice and a part payment, and the rest stays owed', async ({
  page,
  institution,
}) => {
  const { finance, postedOrder } = await setUpPayer(institution, ['finance']);
  const order = await postedOrder();
  await openAs(page, finance, `/orders/${order.id}`);

  await button(page, 'Record invoice').click();
  await input(sheet(page), 'Invoice number').fill('N-7');
  await input(sheet(page), 'Invoice date').fill('2026-01-10');
  await expect(input(sheet(page), 'Due date')).toHaveValue('2026-02-09');
  await input(sheet(page), 'Amount (USD)').fill('105');
  await expect(text(page, '$5.00 more than the goods received')).toBeVisible();
  await button(sheet(page), 'Record invoice').click();
  await expect(text(page, 'Invoice N-7')).toBeVisible();

  await button(page, 'Record payment').click();
  const amount = input(sheet(page), 'Amount (USD)');
  await expect(amount).toHaveValue('105.00');
  await amount.fill('400');
  await pick(page, 'Paid from', '1010 Bank');
  await button(sheet(page), 'Record payment').click();
  await expect(text(page, 'Only $105.00 is owed on this order.')).toBeVisible();
  await amount.fill('40');
  await button(sheet(page), 'Record payment').click();
  await expect(text(page, /^Left to pay\s*65\.00$/)).toBeVisible();

  await page.goto('/payables');
  await expect(page.getByRole('button', { name: /Northgate.*65\.00/ })).toBeVisible();
  await expectAccessible(page);
});

test('a refused voiding links the payment in its way, which can itself be voided', async ({
  page,
  institution,
}) => {
  const { admin, postedOrder, invoice, pay } = await setUpPayer(institution);
  const order = await postedOrder();
  await invoice(order, 110, { number: 'N-7' });
  const { body: payment } = await pay(order, 110);
  const voidIt = async (row, label) => {
    await page.getByRole('button', { name: row }).click();
    await button(sheet(page), label).click();
    await button(page.getByRole('dialog', { name: label }), label).click();
  };
  await openAs(page, admin, `/orders/${order.id}`);

  await voidIt(/^Invoice N-7/, 'Void invoice');
  await button(sheet(page), payment.entryNumber).click();
  await expect(page).toHaveURL(`/journal/${payment.entryId}`);

  await button(page, 'Back').click();
  await voidIt(/^Payment.*1010 Bank/, 'Void payment');
  await expect(text(page, /^Left to pay\s*110\.00$/)).toBeVisible();
});

test('purchasing adds a first supplier, edits it and archives it', async ({
  page,
  institution,
}) => {
  await page.setViewportSize(DESK);
  await openAs(page, await institution.addMember('purchasing'), '/suppliers');
  await expect(text(page, 'No suppliers yet')).toBeVisible();
  await button(page, 'Add supplier').click();
  await input(page, 'Name').fill('Harbour Stationers');
  await button(page, 'Save').click();
  await expect(text(page, 'Nothing delivered yet')).toBeVisible();

  await button(page, 'Edit supplier').click();
  await input(page, 'Contact person').fill('Nora Quinn');
  await button(page, 'Save').click();
  await expect(text(page, 'Nora Quinn')).toBeVisible();
  await expectAccessible(page);

  await button(page.getByRole('complementary'), 'More actions').click();
  await button(sheet(page), 'Archive').click();
  await expect(text(page, 'No suppliers yet')).toBeVisible();
});
