import { PASSWORD, signUp } from '../support/institution';
import { button, expect, expectAccessible, input, openAs, sheet, test, text } from './support/app';
import { waitForMail } from './support/mailbox';

async function signIn(page, { email }, password = PASSWORD) {
  await input(page, 'E-mail').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('a record opened while signed out is reached after signing in, also once a sign-in has ended', async ({
  page,
  institution: { admin },
}) => {
  await page.goto(`/members/${admin.memberId}`);
  await signIn(page, admin, 'not the password');
  await expect(text(page, "The e-mail address or password isn't right.")).toBeVisible();
  await expectAccessible(page);
  await signIn(page, admin);
  await text(page, 'Test College').click();
  await expect(button(page, 'Remove member')).toBeVisible();

  await admin.user.post('/auth/logout-all');
  await page.addInitScript(() => localStorage.removeItem('stewardry.cache'));
  await page.reload();
  await signIn(page, admin);
  await text(page, 'Test College').click();
  await expect(button(page, 'Remove member')).toBeVisible();
});

test('a forgotten password is chosen anew with a mailed code', async ({ page, server }) => {
  const { email, post } = await signUp(server);
  const [confirmationCode] = await waitForMail(email, /^\d{6}/);
  await page.goto('/');
  await input(page, 'E-mail').fill(email);
  await button(page, 'Forgot password?').click();
  await button(page, 'E-mail me a code').click();
  const [code] = await waitForMail(email, new RegExp(`^(?!${confirmationCode})\\d{6}`));
  await input(page, 'Code').fill(code);
  await input(page, 'New password').fill('chosen anew');
  await button(page, 'Save and sign in').click();
  await expect(text(page, 'No institution yet')).toBeVisible();
  expect(await post('/auth/login', { email, password: 'chosen anew' })).toHaveProperty('token');
});

test('signing out offline says that it is unfinished, and finishes once online', async ({
  page,
  context,
  institution,
}) => {
  await openAs(page, institution.admin, '/settings');
  await expect(text(page, institution.admin.email)).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await expect(text(page, "Signing out isn't finished")).toBeVisible();
  expect(await context.cookies()).toHaveLength(1);

  await context.setOffline(false);
  await expect(text(page, "Signing out isn't finished")).toBeHidden();
  expect(await context.cookies()).toEqual([]);
});

test('Settings confirms the address, and keeps the language for mail too', async ({
  page,
  institution: { admin },
}) => {
  await openAs(page, admin, '/settings');
  await button(page, 'Enter the code').click();
  await input(sheet(page), 'Code').fill((await waitForMail(admin.email, /^\d{6}/))[0]);
  await button(sheet(page), 'Confirm').click();
  await expect(text(page, 'Address confirmed')).toBeVisible();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(text(page, 'الإعدادات')).toBeVisible();
  await expect
    .poll(() => admin.user.get('/auth/me'))
    .toMatchObject({ emailConfirmed: true, language: 'ar' });
});
