import { openBooks } from '../api/books/books';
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

test('an unbalanced entry is refused, and keeps its input until it is put right', async ({
  page,
  server,
}) => {
  const { admin } = await openBooks(server);
  await openAs(page, admin, '/journal/new');
  await input(page, 'Reference').fill('March rent');
  await pick(page, 'Account, line 1', 'Rent');
  await input(page, 'Debit, line 1').fill('100');
  await pick(page, 'Account, line 2', 'Bank');
  await input(page, 'Credit, line 2').fill('90');
  await button(page, 'Post').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Not balanced' })).toBeVisible();
  expect((await admin.get('/journal')).items).toEqual([]);
  await expectAccessible(page);

  await button(page, 'Balance with a credit of 10.00').click();
  await pick(page, 'Account, line 3', 'Fees');
  await button(page, 'Post').click();
  await button(page, 'Post entry').click();
  await expect(text(page, /^JE-\d{4}-0001$/)).toBeVisible();
});

test('reversing an entry swaps its amounts and restores the balances', async ({ page, server }) => {
  const { admin, bank, rent, post, balanceOf } = await openBooks(server);
  await post(rent, bank, 30);
  const { id } = await post(rent, bank, 100);
  await openAs(page, admin, `/journal/${id}`);
  await button(page, 'Reverse').click();
  await input(sheet(page), 'Reason (optional)').fill('Paid twice');
  await button(page, 'Post reversal').click();

  await expect(text(page, 'JE-2025-0003')).toBeVisible();
  await expect(page.getByRole('button', { name: '1010 Bank' })).toContainText('100.00 Dr');
  await page.getByRole('button', { name: '5500 Rent' }).click();
  await expect(text(page, '$30.00')).toBeVisible();
  expect(await balanceOf(bank)).toBe('-30.00');
});

test('at a desk a ten-line entry needs no mouse', async ({ page, server }) => {
  const { admin, bank, balanceOf } = await openBooks(server);
  await page.setViewportSize(DESK);
  await openAs(page, admin, '/journal/new');
  const { keyboard } = page;
  async function tabTo(target) {
    await expect(async () => {
      await keyboard.press('Tab');
      expect(await target.and(page.locator(':focus')).count()).toBe(1);
    }).toPass({ intervals: [0] });
  }

  await expect(input(page, 'Reference')).toBeFocused();
  await keyboard.type('Rooms');
  await keyboard.press('Tab');
  for (let line = 1; line <= 10; line += 1) {
    const account = line < 10 ? '5500 Rent' : '1010 Bank';
    await expect(button(page, `Account, line ${line}`)).toBeFocused();
    await keyboard.press('Enter');
    await expect(page.getByRole('searchbox')).toBeFocused();
    await keyboard.type(`${account.slice(0, 2)}\n`);
    await expect(button(page, `Account, line ${line}: ${account}`)).toBeFocused();
    await keyboard.press('Tab');
    await keyboard.type(line < 10 ? `${line}\n` : '\n');
  }
  await expect(input(page, 'Credit, line 10')).toHaveValue('45.00');
  for (const name of ['Post', 'Post entry']) {
    await tabTo(button(page, name));
    await keyboard.press('Enter');
  }
  await expect(text(page, 'Entry posted')).toBeVisible();
  expect(await balanceOf(bank)).toBe('-45.00');
});

test('from the starter chart and opening balances to a balance sheet whose figures open', async ({
  page,
  institution,
}) => {
  await openAs(page, institution.admin, '/accounts');
  await button(page, 'Use the starter chart').click();
  await button(page, '1000 Cash and bank').click();
  await expect(text(page, '1010 Bank')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'More actions').click();
  await button(page, 'Opening balances').click();
  await input(page, '1010 Bank').fill('5,000');
  await input(page, '2500 Long-term loans').fill('1200');
  await button(page, 'Post opening balances').click();
  await button(page, 'Post entry').click();
  await expect(text(page, '3,800.00 Cr')).toBeVisible();

  await page.goto('/reports/balance-sheet');
  await expect(text(page, '$3,800.00')).toBeVisible();
  await expectAccessible(page);
  await button(page, '1000 Cash and bank, Balance: 5,000.00').click();
  await expect(page.getByRole('button', { name: 'Opening balances' })).toContainText('5,000.00 Dr');
});

test('closing lists a waiting draft, which is edited and posted before the lock', async ({
  page,
  server,
}) => {
  const { admin, bank, rent, post } = await openBooks(server);
  const { id } = await post(rent, bank, 30, { status: 'draft', reference: 'Hall' });
  await openAs(page, admin, '/reports/closing');
  await page.getByRole('button', { name: 'Hall' }).click();
  await button(page, 'Edit').click();
  await input(page, 'Reference').fill('Hall, March');
  await button(page, 'Post').click();
  await button(page, 'Post entry').click();
  await expect(text(page, 'JE-2025-0001')).toBeVisible();
  expect(await admin.get(`/journal/${id}`)).toMatchObject({
    reference: 'Hall, March',
    total: '30.00',
  });

  await button(page, 'Back').click();
  await expect(text(page, 'No drafts are waiting')).toBeVisible();
  await input(page, 'Lock through').fill('2025-03-31');
  await button(page, 'Lock the books').click();
  await button(page, 'Lock').click();
  await button(page, 'Reopen').click();
  await input(sheet(page), 'Reason').fill('A late bill');
  await button(sheet(page), 'Reopen').click();
  await expect(text(page, 'Locked through 28 Feb 2025')).toBeVisible();
});
