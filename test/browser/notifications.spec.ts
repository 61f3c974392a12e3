import { button, expect, expectAccessible, openAs, test, text } from './support/app';

async function overspend(admin) {
  const bank = await admin.post('/accounts', { code: '1010', name: 'Bank', type: 'asset' });
  const cost = await admin.post('/accounts', { code: '5300', name: 'Repairs', type: 'expense' });
  const line = await admin.post('/budget', { fiscalYear: 2025, accountId: cost.id, amount: 10 });
  await admin.post('/journal', {
    date: '2025-03-01',
    reference: 'Roof',
    status: 'posted',
    lines: [
      { accountId: cost.id, debit: 11 },
      { accountId: bank.id, credit: 11 },
    ],
  });
  return line;
}

test('a notification that arrives while the app is open is an alert that opens its record', async ({
  page,
  institution: { admin },
}) => {
  await page.clock.install();
  const firstPoll = page.waitForResponse(
    (reply) => reply.url().includes('read=false') && reply.status() === 200,
  );
  await openAs(page, admin, '/notifications');
  await firstPoll;
  await expect(text(page, 'No notifications yet')).toBeVisible();

  const line = await overspend(admin);
  await page.clock.fastForward('00:20');
  await button(page, 'Open').click();
  await expect(page).toHaveURL(`/budget/${line.id}`);
});

test('a notification is marked read and unread from its row', async ({
  page,
  institution: { admin },
}) => {
  await overspend(admin);
  await openAs(page, admin, '/notifications');
  const isRead = async () => (await admin.get('/notifications')).items[0].read;
  await button(page, 'Mark read').click();
  await expect.poll(isRead).toBe(true);
  await button(page, 'Mark unread').click();
  await expect.poll(isRead).toBe(false);
  await expectAccessible(page);
});
