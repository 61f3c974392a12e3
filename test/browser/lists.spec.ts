import { button, expect, openAs, test } from './support/app';

test('a list keeps its place while one of its records is open', async ({
  page,
  institution: { admin },
}) => {
  for (let n = 10; n < 50; n += 1) await admin.post('/suppliers', { name: `Supplier ${n}` });
  await openAs(page, admin, '/suppliers');
  await page.getByRole('button', { name: 'Supplier 10' }).hover();
  await page.mouse.wheel(0, 1200);
  const row = page.getByRole('button', { name: 'Supplier 31' });
  await row.click();
  await button(page, 'Back').click();
  await expect(row).toBeInViewport();
});
