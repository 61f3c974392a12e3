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

test('posting 950 against a budget line of 1,000 shows 95% with a warning', async ({
  page,
  institution: { admin },
}) => {
  await admin.post('/accounts', { code: '1010', name: 'Bank', type: 'asset' });
  await admin.post('/accounts', { code: '5400', name: 'Utilities', type: 'expense' });
  await openAs(page, admin, '/budget');
  await button(page, 'Add line').click();
  await pick(page, 'Account', 'Utilities');
  await input(page, 'Amount').fill('1,000');
  await button(sheet(page), 'Save').click();
  await expect(text(page, '0.00 of 1,000.00')).toBeVisible();

  await page.goto('/journal/new');
  await input(page, 'Reference').fill('Water');
  await pick(page, 'Account, line 1', 'Utilities');
  await input(page, 'Debit, line 1').fill('950');
  await pick(page, 'Account, line 2', 'Bank');
  await input(page, 'Credit, line 2').fill('950');
  await button(page, 'Post').click();
  await button(sheet(page), 'Post entry').click();
  await expect(text(page, /^JE-/)).toBeVisible();

  await page.goto('/budget');
  await expect(text(page, '950.00 of 1,000.00 · Near the limit')).toBeVisible();
  await expect(text(page, '95%')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Home' }).click();
  await text(page, 'Utilities has used 90% of its budget').click();
  await expect(text(page, 'Water')).toBeVisible();
  await expect.poll(async () => (await admin.get('/notifications?read=false')).items).toEqual([]);
});
