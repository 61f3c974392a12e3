import { signUp } from '../support/institution';
import { button, DESK, expect, expectAccessible, input, openAs, test, text } from './support/app';

const LISTS = [
  'Journal',
  'Accounts',
  'Budget',
  'Requests',
  'Orders',
  'Suppliers',
  'Items',
  'Warehouses',
  'Movements',
  'Counts',
  'Employees',
  'Leave',
  'Attendance',
  'Performance',
  'Tickets',
  'Departments',
];

test('whoever creates an institution is its Administrator, and every list is empty with a create button', async ({
  page,
  server,
}) => {
  await page.setViewportSize(DESK);
  await openAs(page, { ...(await signUp(server)), orgId: null });
  await button(page, 'Create institution').click();
  await input(page, 'Name').fill('Hill Clinic');
  await button(page, 'Create institution').click();
  await expect(text(page, 'Administrator')).toBeVisible();
  await expect(text(page, 'Getting started · 0 of 8')).toBeVisible();
  await expectAccessible(page);

  const main = page.getByRole('main');
  for (const list of LISTS) {
    await button(page.getByRole('navigation'), list).click();
    await expect(page).toHaveURL(`/${list.toLowerCase()}`);
    await expect(main.getByRole('heading', { name: /^No .* yet$|^Nobody/ }), list).toBeVisible();
    await expect(
      main.getByRole('button', { name: /^(Add|New|Record|Start|Request|Raise) / }).first(),
      list,
    ).toBeEnabled();
  }
});

test("Home's search opens what it finds", async ({ page, institution: { admin } }) => {
  const supplier = await admin.post('/suppliers', { name: 'Oakleaf Books' });
  await openAs(page, admin);
  await page.getByRole('searchbox').fill('oakl');
  await page.getByRole('button', { name: 'Oakleaf Books' }).click();
  await expect(page).toHaveURL(`/suppliers/${supplier.id}`);
});

test('checking the books shows its result, which is still there after a reload', async ({
  page,
  institution,
}) => {
  await openAs(page, institution.admin, '/reports/check');
  await expect(text(page, 'Not checked yet')).toBeVisible();
  await button(page, 'Check now').click();
  await expect(text(page, 'Everything agrees')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Entry numbers run without a gap')).toBeVisible();
  await expectAccessible(page);
});
