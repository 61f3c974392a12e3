import { employeeIn, staffedCollege } from '../api/people/staff';
import {
  button,
  DESK,
  expect,
  expectAccessible,
  input,
  openAs,
  sheet,
  test,
  text,
} from './support/app';

const row = (page, name) => page.getByRole('button', { name });

async function requestLeave(page, from, to) {
  await input(page, 'From').fill(from);
  await expect(input(page, 'To')).toHaveValue(from);
  await input(page, 'To').fill(to);
  await expect(text(page, '3 days')).toBeVisible();
  await button(page, 'Send request').click();
}

test('an administrator alone makes their record, takes leave, and is refused an overlap', async ({
  page,
  institution,
}) => {
  await openAs(page, institution.admin, '/leave');
  await expect(text(page, 'No leave yet')).toBeVisible();
  await button(page, 'Request leave').click();

  await button(page, 'Create my record').click();
  await input(page, 'Employee number').fill('1');
  await input(page, 'Job title').fill('Principal');
  await input(page, 'Monthly salary').fill('4,000');
  await button(page, 'Department').click();
  await button(page, 'Add department').click();
  await input(page, 'Name').fill('Office');
  await button(sheet(page), 'Save').click();
  await expect(button(page, 'Department: Office')).toBeVisible();
  await button(sheet(page), 'Save').click();
  await expect(button(page, 'Employee: Test admin')).toBeVisible();

  await requestLeave(page, '2027-03-03', '2027-03-05');
  await button(page, 'Approve').click();
  await button(page, 'Approve leave').click();
  await expect(text(page, 'Self-approved by an administrator')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Request leave').click();
  await requestLeave(page, '2027-03-05', '2027-03-07');
  await expect(text(page, 'overlap approved leave from 3 Mar 2027 to 5 Mar 2027')).toBeVisible();
  await expect(input(page, 'To')).toHaveValue('2027-03-07');
  expect((await institution.admin.get('/leave')).items).toHaveLength(1);
  await expectAccessible(page);
});

test('a manager sees who else is away, and the employee reads the rejection', async ({
  page,
  server,
}) => {
  const { hr, manager, teacher, hire } = await staffedCollege(server);
  const days = { type: 'annual', fromDate: '2027-03-03', toDate: '2027-03-05' };
  const employeeId = (await hire({ fullName: 'Daniel Osei' })).id;
  await hr.post(`/leave/${(await hr.post('/leave', { ...days, employeeId })).id}/approve`);
  const { id } = await teacher.post('/leave', days);

  await openAs(page, manager, `/leave/${id}`);
  await expect(row(page, 'Daniel Osei')).toContainText('Approved');
  await button(page, 'Reject').click();
  await input(page, 'Note (optional)').fill('Daniel is away then');
  await button(page, 'Reject leave').click();
  await expect(text(page, 'Leave rejected')).toBeVisible();

  await openAs(page, teacher, '/leave');
  await row(page, 'Rejected').click();
  await expect(text(page, 'Daniel is away then')).toBeVisible();
});

test('HR records the exceptions of a day and marks the rest present', async ({ page, server }) => {
  const { hr } = await staffedCollege(server);
  await openAs(page, hr, '/attendance');
  await row(page, 'Nora').click();
  await sheet(page).getByRole('radio', { name: 'Absent' }).click();
  await button(page, 'Save').click();
  await row(page, 'Elias').click();
  await input(page, 'Check-in').fill('22:00');
  await input(page, 'Check-out').fill('06:00');
  await button(page, 'Save').click();
  await expect(row(page, 'Elias')).toContainText('22:00 – 06:00 next day · 8 h');

  await button(page, 'Mark the rest present').click();
  await button(page, 'Mark 2 people present').click();
  await expect(row(page, 'Mei')).toContainText('Present');
  await expect(row(page, 'Nora')).toContainText('Absent');
  await expectAccessible(page);
});

test('on a 320 px phone the week strip keeps thumb-sized days, and opens any day', async ({
  page,
  institution: { admin },
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openAs(page, admin, '/attendance');
  await row(page, 'Go to a day').click();
  await row(sheet(page), / 15 /).click();
  const day = page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio', { checked: true });
  await expect(day).toContainText('15');
  expect((await day.boundingBox()).width).toBeGreaterThanOrEqual(44);
});

test("a typed date shows in the app's language, not the browser's", async ({
  page,
  institution: { admin },
}) => {
  await openAs(page, admin, '/employees/new', { language: 'ar' });
  await input(page, 'تاريخ التعيين').fill('2021-03-04');
  await input(page, 'تاريخ التعيين').blur();
  await expect(text(page, '4 مارس 2021')).toBeVisible();
});

test('termination offers to remove the member', async ({ page, server }) => {
  const { admin, teacher } = await staffedCollege(server);
  await page.setViewportSize(DESK);
  await openAs(page, admin, `/employees/${teacher.employeeId}`);
  await button(page.getByRole('complementary'), 'More actions').click();
  await button(page, 'Terminate').click();
  await input(page, 'Last day').fill('2026-06-30');
  await button(sheet(page), 'Terminate').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Remove/ })
    .click();
  await expect(text(page, 'Removed member')).toBeVisible();
  await expect(text(page, '30 Jun 2026')).toBeVisible();
  expect((await teacher.try.get('/leave')).status).toBe(403);
});

test('an edit begun from the offline cache, which holds no salary, keeps the salary', async ({
  page,
  server,
  institution: { admin },
}) => {
  const office = await admin.post('/departments', { name: 'Office' });
  const { id } = await admin.post('/employees', employeeIn(office.id, { monthlySalary: 4321.09 }));
  const stored = () => page.evaluate(() => localStorage.getItem('stewardry.cache') ?? '');
  await openAs(page, admin, `/employees/${id}/edit`);
  await expect.poll(stored).toContain('Teacher');
  expect(await stored()).not.toContain('4321.09');

  const api = new RegExp(`^${server.url}/(orgs|auth|health|me)`);
  await page.route(api, (route) => route.abort());
  await page.reload();
  await expect(text(page, "Salaries aren't kept on this device")).toBeVisible();
  await input(page, 'Job title').fill('Bursar');
  await page.unroute(api);
  await button(page, 'Save').click();
  await expect
    .poll(() => admin.get(`/employees/${id}`))
    .toMatchObject({ jobTitle: 'Bursar', monthlySalary: '4321.09' });
});
