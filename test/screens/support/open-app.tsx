import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/api/cache';
import { ApiContext } from '@/api/client';
import { useConnection } from '@/stores/connection';
import { useOverlays } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { memoryApi, ORG } from './memory-api';

const APP_FOLDER = join(__dirname, '../../../mobile/app');

const FIRST_START = Date.parse('2027-03-10T09:10:00Z');

let currentApi;
let waitedMs = 0;

export function wait(ms) {
  waitedMs += ms;
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Waits until replies lead to no more calls. */
export async function settle() {
  let calls;
  do {
    calls = currentApi.calls.length;
    await wait(150);
    // What that drew may have set timers of its own.
    await wait(150);
  } while (currentApi.calls.length > calls);
}

async function start(api, initialUrl) {
  currentApi = api;
  queryClient.clear();
  useConnection.setState(useConnection.getInitialState());
  useOverlays.setState(useOverlays.getInitialState());
  const wrapper = ({ children }) => <ApiContext value={api}>{children}</ApiContext>;
  renderRouter(APP_FOLDER, { initialUrl, wrapper });
  // That has set the fake clocks back, and the app's modules remember earlier times.
  jest.setSystemTime(FIRST_START);
  act(() => jest.advanceTimersByTime(waitedMs));
  await settle();
}

/** Renders the whole app at an address, on a device that holds nothing. */
export async function openOver(api, initialUrl, { signedIn = true, language = 'en' } = {}) {
  await AsyncStorage.clear();
  useSession.setState({
    ...useSession.getInitialState(),
    ...(signedIn && { userId: 'user', orgId: ORG.id }),
  });
  usePreferences.setState({ language });
  await start(api, initialUrl);
}

export async function openApp(initialUrl, stored = {}, { fields, ...user } = {}) {
  const api = memoryApi(stored, fields);
  await openOver(api, initialUrl, user);
  return api;
}

/** Starts the app anew, with only what it has stored on the device. */
export async function restartOver(api, initialUrl) {
  await closeApp();
  await start(api, initialUrl);
}

async function closeApp() {
  await cleanupAsync();
  currentApi = undefined;
  // The cache is written at most once a second.
  await wait(2000);
}

afterEach(async () => currentApi && closeApp());
