import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/api/cache';
import { ApiContext } from '@/api/client';
import { useConnection } from '@/stores/connection';
import { useOverlays } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { memoryApi } from './memory-api';

export const APP_FOLDER = join(__dirname, '../../../mobile/app');

const ORG = {
  id: 'org',
  name: 'Test College',
  address: null,
  currency: 'USD',
  fiscalStartMonth: 1,
  timeZone: 'UTC',
  approvalThreshold: '0.00',
  version: 1,
  me: {
    memberId: 'me',
    name: 'Test user',
    departmentId: null,
    departmentName: null,
    employeeId: null,
    approvesFor: [],
  },
};

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Renders the whole app at an address, over the in-memory API. A null role is signed out. */
export async function openApp(initialUrl, stored = {}, { role = 'admin', language = 'en' } = {}) {
  const api = memoryApi({ '/': { ...ORG, role }, '/notifications': [], ...stored });
  queryClient.clear();
  await AsyncStorage.clear();
  useSession.setState(role ? { userId: 'user', orgId: ORG.id } : { userId: null, orgId: null });
  usePreferences.setState({ language });
  useConnection.setState({ online: true });
  useOverlays.setState(useOverlays.getInitialState());

  const wrapper = ({ children }) => <ApiContext value={api}>{children}</ApiContext>;
  renderRouter(APP_FOLDER, { initialUrl, wrapper });
  // The cache, the institution and then the screen's own reads each take a turn.
  for (let turn = 0; turn < 4; turn += 1) await wait(50);
  return api;
}
