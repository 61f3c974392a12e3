import { newAddress, PASSWORD } from '../support/institution';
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

test('a new user signs up and creates an institution, which survives a reload', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await input(page, 'Your name').fill('Ada Founder');
  await input(page, 'E-mail').fill(newAddress());
  await input(page, 'Password').fill(PASSWORD);
  await expectAccessible(page);
  await button(page, 'Create an account').click();

  await button(page, 'Create institution').click();
  await input(page, 'Name').fill('Hill Clinic');
  await pick(page, 'Fiscal year starts in', 'September');
  await button(page, 'Create institution').click();
  await expect(text(page, 'Administrator')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Hill Clinic')).toBeVisible();
});

test('a picker adds a record without losing the form behind it', async ({ page, institution }) => {
  await openAs(page, institution.admin, '/members/new');
  await input(page, 'E-mail').fill('nurse@test.example');
  await button(page, 'Department').click();
  await button(page, 'Add department').click();
  await input(sheet(page), 'Name').fill('Wards');
  await button(sheet(page), 'Save').click();
  await expect(button(page, 'Department: Wards')).toBeVisible();
  await button(page, 'Send invitation').click();

  await expect(text(page, 'Invitation sent')).toBeVisible();
  const { items } = await institution.admin.get('/members?q=nurse');
  expect(items).toMatchObject([{ email: 'nurse@test.example', departmentName: 'Wards' }]);
});

test('leaving a changed form asks first', async ({ page, institution }) => {
  await page.setViewportSize(DESK);
  await openAs(page, institution.admin, '/members');
  await button(page, 'Invite member').click();
  await input(page, 'E-mail').fill('half typed');
  await button(page, 'Departments').click();
  await button(page, 'Keep editing').click();
  await expect(input(page, 'E-mail')).toHaveValue('half typed');
  await button(page, 'Departments').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No departments yet')).toBeVisible();
});

test('at a desk a record opens beside its list, and has an address', async ({
  page,
  institution,
}) => {
  await page.setViewportSize(DESK);
  await openAs(page, institution.admin, '/members');
  await page.getByRole('button', { name: 'Test admin' }).click();
  await expect(page).toHaveURL(new RegExp(institution.admin.memberId));
  await page.reload();
  await expect(text(page.getByRole('complementary'), institution.admin.email)).toBeVisible();
  await expectAccessible(page);
});
