import { openBooks } from '../api/books/books';
import { button, expect, input, openAs, pick, sheet, test } from './support/app';

const numbered = (noun, count) => Array.from({ length: count }, (_, n) => `${noun} ${n + 10}`);

test('a list keeps its place while one of its records is open', async ({
  page,
  institution: { admin },
}) => {
  await Promise.all(numbered('Supplier', 45).map((name) => admin.post('/suppliers', { name })));
  await page.clock.install();
  await openAs(page, admin, '/suppliers');
  await page.getByRole('button', { name: 'Supplier 10' }).hover();
  const row = page.getByRole('button', { name: 'Supplier 40' });

  // With the clock stopped, the record opens before the list has seen the scroll end.
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.mouse.wheel(0, 1400);
  await row.hover();
  const place = await row.boundingBox();
  await row.click();
  await page.clock.runFor(1000);
  await page.clock.resume();

  await button(page, 'Back').click();
  await expect.poll(() => row.boundingBox()).toEqual(place);
});

test('the keyboard takes rows as they show, a new one and later pages too', async ({
  page,
  institution: { admin },
}) => {
  const names = numbered('Ward', 60);
  await Promise.all(names.map((name) => admin.post('/departments', { name })));
  await openAs(page, admin, '/departments');
  await expect(page.getByRole('button', { name: 'Ward 10' })).toBeVisible();
  await button(page, 'Add department').click();
  await input(sheet(page), 'Name').fill('Ward 10 annex');
  await button(sheet(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Ward 10 annex' })).toBeInViewport();

  const rows = page.getByRole('button', { name: /^Ward/ });
  await rows.first().focus();
  for (const name of ['Ward 10 annex', ...names.slice(1)]) {
    const row = rows.filter({ hasText: name });
    await row.waitFor();
    await page.keyboard.press('Tab');
    await expect(row).toBeFocused();
  }
  await expect(rows.last()).toBeInViewport();
  expect(await rows.count()).toBeLessThan(25);
});

test('a list that was left is out of reach, and shows a change on return', async ({
  page,
  institution: { admin },
}) => {
  await admin.post('/suppliers', { name: 'Delta Paper' });
  await openAs(page, admin, '/suppliers');
  const row = page.locator('button', { hasText: 'Delta Paper' });
  await row.focus();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(row).toBeHidden();
  await row.focus();
  await expect(row).not.toBeFocused();

  await admin.post('/suppliers', { name: 'Alpha Ink' });
  await page.goBack();
  await expect(page.getByRole('button', { name: /Ink|Paper/ })).toHaveText([/Alpha/, /Delta/]);
});

test("a swipe offers a row's shortcut, and doesn't open the row", async ({ page, server }) => {
  const { admin, bank, rent, post } = await openBooks(server);
  const { id } = await post(rent, bank, 30);
  await openAs(page, admin, '/journal');
  const row = page.getByRole('button', { name: 'JE-' });
  await row.hover();
  const { x, y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await button(page, 'Copy').waitFor();
  await page.mouse.up();
  await expect(page).toHaveURL('/journal');
  await button(page, 'Copy').click();
  await expect(page).toHaveURL(`/journal/new?copy=${id}`);
  await page.goBack();
  await expect(page).toHaveURL('/journal');
});

test("removing a form's line leaves the others as they were typed", async ({ page, server }) => {
  const { admin } = await openBooks(server);
  await openAs(page, admin, '/journal/new');
  await button(page, 'Add line').click();
  for (const [index, account] of ['Fees', 'Rent', 'Bank'].entries()) {
    await pick(page, `Account, line ${index + 1}`, account);
    await input(page, `Debit, line ${index + 1}`).fill(`${index + 1}00`);
  }
  await button(page, 'Remove line 1').click();
  await input(page, 'Credit, line 2').fill('200');

  await expect(button(page, 'Account, line 2: 1010 Bank')).toBeVisible();
  await expect(input(page, 'Debit, line 1')).toHaveValue('200');
  await expect(input(page, 'Debit, line 2')).toHaveValue('');
  await expect(page.getByText('Balanced', { exact: true })).toBeVisible();
});
