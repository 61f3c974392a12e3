import { act, screen } from 'expo-router/testing-library';
import { queryClient } from '@/api/cache';
import { ApiError } from '@/api/client';
import { tryEveryWrite } from './support/every-write';
import { OFFLINE, press, skeletons, texts, TOO_SLOW } from './support/in-view';
import { memoryApi } from './support/memory-api';
import { openApp, openOver, restartOver, settle, wait } from './support/open-app';
import { ID, ROUTES } from './support/routes';

// Any input is to reach the server here, so the forms don't check it first.
jest.mock('react-hook-form', () => {
  const library = jest.requireActual('react-hook-form');
  return { ...library, useForm: (options) => library.useForm({ ...options, resolver: undefined }) };
});

const BROKEN = 'Something went wrong.';
const REFUSAL = { code: 'common.forbidden', message: 'Not for your role' };

// These are of use at once, and what they read only adds to them.
const NEEDING_NO_REPLY = [
  '/employees/new',
  '/forgot-password',
  '/institutions/new',
  '/journal/new',
  '/profile',
  '/sign-in',
  '/sign-in-code',
];

const NEVER_STORED = ['/invite'];

// The membership, a bare call, and the unread count are read for all screens alike.
const isOwnRead = (call) => 'query' in call && call.query?.read !== false;

function expectLoaded() {
  expect(skeletons()).toHaveLength(0);
  expect(texts()).not.toContain('Retry');
  expect(texts()).not.toContain(OFFLINE);
}

async function endHeldWith(api, error?) {
  api.endHeld(error);
  await settle();
}

async function loadThroughFailures(api, pattern) {
  const needsReply = !NEEDING_NO_REPLY.includes(pattern);
  if (needsReply) expect(skeletons()).not.toHaveLength(0);
  await endHeldWith(api, new ApiError('timeout'));
  expect(texts()).toContain(TOO_SLOW);
  await press('Retry');
  // A refused invitation is gone for good, and no member is refused Home.
  if (needsReply && !['/invite', '/'].includes(pattern)) {
    await endHeldWith(api, new ApiError('refused', 403, REFUSAL));
    expect(texts()).toContain(REFUSAL.message);
    await press('Retry');
  }
}

async function failToRefresh(api, loaded) {
  api.hold(isOwnRead);
  await act(() => void queryClient.invalidateQueries());
  await endHeldWith(api, new ApiError('refused', 500));
  expect(texts()).toEqual(expect.arrayContaining([...loaded, BROKEN, 'Retry']));
}

test.each(ROUTES)(
  '$pattern gets through a slow, refusing, broken and absent server',
  async ({ pattern, path, address, signedIn }) => {
    const api = memoryApi();
    api.hold(isOwnRead);
    await openOver(api, address, { signedIn });
    const reads = api.calls.some(isOwnRead);
    if (reads) await loadThroughFailures(api, pattern);
    api.hold(null);
    await endHeldWith(api);
    expect(screen).toHavePathname(path);
    expectLoaded();
    const loaded = texts();
    if (reads) await failToRefresh(api, loaded);

    api.hold(null);
    api.setReachable(false);
    await restartOver(api, address);
    const offline = texts();
    const expected = NEVER_STORED.includes(pattern) ? ['Not available offline'] : loaded;
    expect(expected.filter((text) => !offline.includes(text))).toEqual([]);
    if (api.calls.length > 0) expect(offline).toContain(OFFLINE);
    if (signedIn && expected === loaded)
      expect(offline).toContainEqual(expect.stringMatching(/^Last synced today at/));

    api.setReachable(true);
    await wait(3000);
    await settle();
    expectLoaded();
    await tryEveryWrite(api);
  },
);

// Filler is always in a record's first state, and later ones offer other buttons.
test.each([
  ['/counts', { openCountId: null }],
  ['/forgot-password?sentBy=email', {}],
  ['/journal/[id]', { status: 'posted' }],
  ['/leave/[id]', { actions: ['approve', 'correct'] }],
  ['/orders/[id]', { postingReversed: true, voidedOn: null }],
  ['/orders/[id]', { status: 'received', mail: null, invoiced: null }],
  ['/performance/[id]', { mayScore: true }],
  ['/requests/[id]', { status: 'submitted', mayDecide: true }],
  ['/requests/new', { role: 'employee' }],
  ['/settings', { emailConfirmed: true }],
  ['/sign-in-code?sentBy=email', {}],
])('the writes of %s with %j fail safely', async (pattern, fields) => {
  const { signedIn } = ROUTES.find((route) => route.pattern === pattern.split('?')[0]);
  const api = await openApp(pattern.replace('[id]', ID), {}, { fields, signedIn });
  await tryEveryWrite(api);
  expect(api.calls.map(({ method }) => method)).toContain('POST');
});
