import { departmentsApi } from '@stewardry/contract/institution';
import axios, { AxiosError } from 'axios';
import { createAxiosClient } from '@/api/axios-client';
import { tokenStore } from '@/device/token-store';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

/** The real client, over a server that takes only the token "fresh" and refreshes as told. */
async function withExpiredToken(refresh) {
  const sent = [];
  axios.defaults.adapter = async (config) => {
    sent.push(config);
    const isRefresh = config.url === '/auth/refresh';
    const status = isRefresh
      ? refresh
      : config.headers.Authorization === 'Bearer fresh'
        ? 200
        : 401;
    if (status === 'silence')
      await new Promise((resolve) => config.signal.addEventListener('abort', resolve));
    if (typeof status === 'string') throw new AxiosError('', status, config);
    const data = isRefresh
      ? { token: 'fresh', refreshToken: 'next', userId: 'user' }
      : { items: [] };
    if (status === 200) return { status, data, config };
    throw new AxiosError('', '', config, null, { status, data: {} });
  };
  usePreferences.setState({ serverUrl: 'https://stewardry.test' });
  useSession.setState({ userId: 'user', orgId: 'org' });
  await tokenStore.save({ token: 'expired', refreshToken: 'first', userId: 'user' });
  const client = createAxiosClient();
  return { sent, list: () => client.call(departmentsApi.list, { params: { orgId: 'org' } }) };
}

test('calls that get 401 together share one refresh', async () => {
  const { sent, list } = await withExpiredToken(200);
  expect(await Promise.all([list(), list(), list()])).toEqual(Array(3).fill({ items: [] }));
  expect(sent.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
  expect(await tokenStore.read()).toMatchObject({ refreshToken: 'next' });
});

test('a refused refresh signs out', async () => {
  const { list } = await withExpiredToken(401);
  await expect(list()).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().userId).toBeNull();
  expect(await tokenStore.read()).toBeNull();
});

test.each([AxiosError.ERR_NETWORK, 503])(
  'a refresh that fails with %s finds the server unreachable, and signs nobody out',
  async (failure) => {
    const { list } = await withExpiredToken(failure);
    await expect(list()).rejects.toMatchObject({ kind: 'unreachable' });
    expect(useSession.getState().userId).toBe('user');
  },
);

test('a call times out after 15 seconds, and signs nobody out', async () => {
  jest.useFakeTimers();
  const { list } = await withExpiredToken('silence');
  const failed = jest.fn();
  list().catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  expect(useSession.getState().userId).toBe('user');
});
