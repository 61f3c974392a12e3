import { employeeIn } from '../api/people/staff';
import { button, expect, expectAccessible, input, openAs, pick, test, text } from './support/app';

test('a score of 15 for March against a target of 20 shows as 75% in the trend', async ({
  page,
  institution: { admin },
}) => {
  const { id } = await admin.post('/departments', { name: 'Science' });
  const hireDate = new Date().toISOString().slice(0, 10);
  await admin.post('/employees', employeeIn(id, { fullName: 'Elias Berg', hireDate }));

  await openAs(page, admin, '/performance');
  await expect(text(page, 'No KPIs yet')).toBeVisible();
  await button(page, 'Add KPI').click();
  await input(page, 'Name').fill('Lessons observed');
  await input(page, 'Unit').fill('lessons');
  await input(page, 'Target').fill('0');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a number above 0.')).toBeVisible();
  await input(page, 'Target').fill('20');
  await button(page, 'Save').click();

  await pick(page, 'Period', 'March');
  await input(page, 'Result of Elias Berg').fill('1,5');
  await expect(text(page, 'with a point before the decimals')).toBeVisible();
  await input(page, 'Result of Elias Berg').fill('15');
  await button(page, 'Next period').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save scores').click();
  await expect(text(page, 'Scores saved')).toBeVisible();
  await expect(button(page, 'Save scores')).toBeDisabled();

  await button(page, 'Elias Berg').click();
  await expect(text(page, '15 of 20 lessons')).toBeVisible();
  await expect(text(page, /^March \d{4}$/)).toBeVisible();
  await expect(page.locator('svg text').filter({ hasText: /^75%$/ }).last()).toBeVisible();
  await expectAccessible(page);
});
