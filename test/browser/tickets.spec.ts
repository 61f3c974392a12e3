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

const LEAK = {
  kind: 'maintenance',
  subject: 'Leaking tap',
  description: 'It drips.',
  priority: 'high',
};

async function move(page, label, note = '') {
  await button(page, label).click();
  await input(sheet(page), 'Note (optional)').fill(note);
  await button(sheet(page), label).click();
  await expect(button(page, label)).toHaveCount(0);
}

test('a ticket that is started, resolved and reopened is open, with three history entries', async ({
  page,
  institution: { admin },
}) => {
  const { id } = await admin.post('/tickets', LEAK);
  await openAs(page, admin, `/tickets/${id}`);
  await move(page, 'Start work');
  await move(page, 'Mark resolved', 'New washer');
  await move(page, 'Reopen');

  await expect(page.getByRole('listitem')).toHaveText([
    /Work started/,
    /Resolved.*New washer/,
    /Reopened/,
  ]);
  await expect(text(page, /^Open$/)).toBeVisible();
  await expectAccessible(page);
});

test('an employee raises a first ticket, and finds it by its filters', async ({
  page,
  institution,
}) => {
  await openAs(page, await institution.addMember('employee'), '/tickets');
  await expect(text(page, 'No tickets yet')).toBeVisible();
  await button(page, 'New ticket').click();
  await page.getByRole('radio', { name: 'Upgrade' }).click();
  await input(page, 'Description').fill('The signal drops.');
  await button(page, 'Raise ticket').click();
  await expect(text(page, 'This is required.')).toBeVisible();
  await input(page, 'Subject').fill('Extend the Wi-Fi');
  await button(page, 'Raise ticket').click();

  await expect(text(page, 'Waiting for an administrator')).toBeVisible();
  await expect(text(page, 'The signal drops.')).toBeVisible();
  await expect(button(page, 'Start work')).toBeHidden();

  await button(page, 'Back').click();
  await pick(page, 'Kind', 'Maintenance');
  await expect(text(page, 'No matches')).toBeVisible();
  await pick(page, 'Kind', 'Upgrade');
  await expect(text(page, 'Extend the Wi-Fi')).toBeVisible();
});
