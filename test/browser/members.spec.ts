import { createInstitution, newAddress, PASSWORD } from '../support/institution';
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
import { waitForMail } from './support/mailbox';

const rowOrTile = (page, name) => page.getByRole('main').getByRole('button', { name }).first();

test('an invited HR officer signs up from the mail, and sees HR tiles but no Journal', async ({
  page,
  institution,
}) => {
  const email = newAddress('hr');
  await openAs(page, institution.admin, '/members');
  await button(page, 'Invite member').click();
  await input(page, 'E-mail').fill(email);
  await pick(page, 'Role', 'HR officer');
  await button(page, 'Send invitation').click();
  const [link] = await waitForMail(email, /http\S+\/invite\?code=\S+/);

  await page.goto(link);
  await expect(text(page, `You are signed in as ${institution.admin.email}`)).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Create an account').click();
  await expect(input(page, 'E-mail')).toHaveValue(email);
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Create an account').click();
  await expect(button(page, 'Accept the invitation')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Accept the invitation').click();

  await expect(rowOrTile(page, /^Employees/)).toBeVisible();
  await expect(rowOrTile(page, /^Attendance/)).toBeVisible();
  await expect(text(page, 'Journal')).toBeHidden();
});

test('an administrator changes a role, removes the member and invites them again', async ({
  page,
  institution,
}) => {
  const { memberId } = await institution.addMember('employee');
  await openAs(page, institution.admin, `/members/${memberId}`);
  await rowOrTile(page, 'Edit member').click();
  await pick(page, 'Role', 'Storekeeper');
  await button(page, 'Save').click();
  await button(page, 'Remove member').click();
  await button(sheet(page), 'Remove').click();
  await button(page, 'Invite again').click();
  await button(page, 'Send invitation').click();
  await expect(button(page, 'Resend invitation')).toBeVisible();
  expect(await institution.admin.get(`/members/${memberId}`)).toMatchObject({
    role: 'storekeeper',
    status: 'invited',
  });
});

test("joining another institution from the picker never shows the first one's rows", async ({
  page,
  server,
  institution,
}) => {
  const member = await institution.addMember('admin');
  await member.post('/departments', { name: 'College science' });
  const clinic = await createInstitution(server, { name: 'Hill Clinic' });
  await clinic.admin.post('/departments', { name: 'Clinic wards' });
  await clinic.admin.post('/members', { email: member.email, role: 'admin' });
  await openAs(page, member, '/departments');
  await expect(text(page, 'College science')).toBeVisible();
  await text(page, /^Home$/).click();
  await button(page, 'Test College: switch institution').click();
  await button(page, 'Join').click();
  await expect(button(page, 'Hill Clinic: switch institution')).toBeVisible();

  const everShown = await page.evaluateHandle(() => {
    const texts = [document.body.textContent];
    const observer = new MutationObserver(() => texts.push(document.body.textContent));
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    return texts;
  });
  await rowOrTile(page, /^Departments/).click();
  await expect(text(page, 'Clinic wards')).toBeVisible();
  expect((await everShown.jsonValue()).join()).not.toContain('College science');
});
