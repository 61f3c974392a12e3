import { button, expect, expectAccessible, input, openAs, sheet, test, text } from './support/app';

test('offline, cached lists show under a banner and Save is disabled', async ({
  page,
  context,
  institution,
}) => {
  await institution.admin.post('/departments', { name: 'Science' });
  await openAs(page, institution.admin, '/departments');
  await expect(text(page, 'Science')).toBeVisible();

  await context.setOffline(true);
  await expect(text(page, "You're offline — changes can't be saved")).toBeVisible();
  await expect(text(page, /Last synced today at \d\d:\d\d/)).toBeVisible();
  await expect(button(page, 'Add department')).toBeDisabled();
  await text(page, 'Science').click();
  await input(sheet(page), 'Name').fill('Physics');
  await expect(button(page, 'Save')).toBeDisabled();

  await context.setOffline(false);
  await button(page, 'Save').click();
  await expect(text(page, 'Physics')).toBeVisible();
  await expect(text(page, "You're offline")).toBeHidden();
});

test('an unreachable server counts as offline, also after a reload', async ({
  page,
  institution,
}) => {
  await institution.admin.post('/departments', { name: 'Science' });
  await openAs(page, institution.admin, '/departments');
  await page.waitForFunction(() => localStorage.getItem('stewardry.cache')?.includes('Science'));

  await page.route(/\/(orgs|auth|health)\b/, (route) => route.abort());
  await page.reload();
  await expect(text(page, "You're offline — changes can't be saved")).toBeVisible();
  await expect(text(page, 'Science')).toBeVisible();
});

test('a long list that cannot be read again says so above its older copy', async ({
  page,
  institution,
}) => {
  for (let number = 0; number < 60; number += 1)
    await institution.admin.post('/departments', { name: `Science ${number}` });
  await openAs(page, institution.admin, '/departments');
  await page.waitForFunction(() => localStorage.getItem('stewardry.cache')?.includes('Science'));

  await page.route(/\/orgs\/.*\/departments/, (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  const warning = text(page, 'Some of this may be missing or out of date');
  await expect(warning).toBeVisible();
  await expect(text(page, 'Science')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page.getByRole('alert'), 'Retry').click();
  await expect(warning).toBeHidden();
});
