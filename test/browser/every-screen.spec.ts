import { createRequire } from 'node:module';
import { APP_ROUTES } from '../support/app-routes';
import { DESK, expect, openAs, test as base } from './support/app';
import { axeFindings, cutOffSideways } from './support/findings';
import { sampleAddress, sampleAdmin, startSampleServer } from './support/sample';

// The app is a CommonJS package.
const textsIn = (language) =>
  createRequire(import.meta.url)(`../../mobile/locales/${language}`)[language];

const TIMEOUT_MS = 600_000;

const test = base.extend({
  sampleServer: [
    async ({}, provide) => {
      const server = await startSampleServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: TIMEOUT_MS },
  ],
  server: ({ sampleServer }, provide) => provide(sampleServer),
});
// In one worker, so that the sample is filled once.
test.describe.configure({ mode: 'default', timeout: TIMEOUT_MS });

/** Gives a way to wait until the page has all its replies, and has drawn them. */
function watchCalls(page) {
  const open = new Set();
  let made = 0;
  page.on('request', (request) => {
    made += 1;
    open.add(request);
  });
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));
  return async function settle() {
    const [wasBusy, before] = [open.size > 0, made];
    await page.evaluate(() => new Promise((idle) => setTimeout(requestIdleCallback, 40, idle)));
    if (wasBusy || made > before) await settle();
  };
}

for (const [language, viewport] of [
  ['en', DESK],
  ['ar', { width: 320, height: 640 }],
]) {
  test(`every screen loads, fits and passes axe in ${language} at ${viewport.width} px`, async ({
    page,
    server,
  }) => {
    const { common: words, identity } = textsIn(language);
    const admin = await sampleAdmin(server);
    const findings = [];
    await page.setViewportSize(viewport);
    await openAs(page, admin, '/', { language, server });
    await expect(page.getByRole('searchbox')).toBeVisible();
    const settle = watchCalls(page);

    async function visit({ pattern }) {
      const address = await sampleAddress(pattern, admin, server);
      // As the browser's own arrows do, which spares starting the app for each screen.
      await page.evaluate((to) => {
        history.pushState(null, '', to);
        dispatchEvent(new PopStateEvent('popstate'));
      }, address);
      await settle();
      expect(new URL(page.url()).pathname).toBe(address.split('?')[0]);
      const shown = await page.locator('body').innerText();
      const failures = ['failure.title', 'failure.incomplete', 'missingPage.title'].filter((key) =>
        shown.includes(words[key]),
      );
      const found = [...failures, ...(await cutOffSideways(page)), ...(await axeFindings(page))];
      findings.push(...found.map((finding) => `${pattern} ${finding}`));
    }

    for (const route of APP_ROUTES) if (route.signedIn) await visit(route);
    await visit({ pattern: '/settings' });
    await page.getByRole('button', { name: identity.signOut }).first().click();
    for (const route of APP_ROUTES) if (!route.signedIn) await visit(route);
    expect(findings).toEqual([]);
  });
}
