import { test as base, expect } from '@playwright/test';
import { createInstitution, PASSWORD } from '../../support/institution';
import { axeFindings } from './findings';

export { expect };
export const DESK = { width: 1360, height: 850 };

export const testedServer = () => JSON.parse(process.env.TEST_SERVER);

/** Adds `server` and a new `institution`, and fails a test during which the page logs an error. */
export const test = base.extend({
  baseURL: ({ server }, provide) => provide(server.appUrl),
  server: ({}, provide) => provide(testedServer()),
  institution: async ({ server }, provide) => provide(await createInstitution(server)),
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      // The browser itself logs each refusal and each call made offline.
      const isNetworkNote = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isNetworkNote) errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** Opens an address as a member, without going through the sign-in screen. */
export async function openAs(
  page,
  member,
  path = '/',
  { language = 'en', server = testedServer() } = {},
) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const signedIn = await page.request.post(`${server.url}/auth/login`, {
    data: { email: member.email, password: member.password ?? PASSWORD },
    headers: { 'x-refresh-cookie': '1' },
  });
  const session = { userId: (await signedIn.json()).userId, orgId: member.orgId };
  await page.evaluate(
    (stores) => {
      localStorage.clear();
      for (const [name, state] of Object.entries(stores)) {
        localStorage.setItem(`stewardry.${name}`, JSON.stringify({ state, version: 0 }));
      }
    },
    { session, preferences: { language } },
  );
  await page.unroute('**/blank');
  await page.goto(path);
}

// Screens that were left stay in the page, hidden, so each of these looks only at what shows.
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const input = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope, words) => scope.getByText(words).filter({ visible: true }).first();
export const sheet = (page) => page.getByRole('dialog').last();

/** Opens the picker with this label and chooses the option with this text. */
export async function pick(page, label, option) {
  await page
    .getByRole('button', { name: new RegExp(`^${label}(:|$)`) })
    .last()
    .click();
  const picker = page.getByRole('dialog', { name: label, exact: true });
  await picker.getByRole('button', { name: option }).first().click();
  await expect(picker).toBeHidden();
}

export async function expectAccessible(page) {
  expect(await axeFindings(page)).toEqual([]);
}
