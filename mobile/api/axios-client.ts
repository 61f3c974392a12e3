import { errorReply, fillPath, type Endpoint, type ReplyOf } from '@stewardry/contract';
import { signInApi, tokens, type Tokens } from '@stewardry/contract/identity';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { fileForUpload } from '@/device/files';
import { serverAddress } from '@/device/server-address';
import { tokenStore } from '@/device/token-store';
import { usePreferences } from '@/stores/preferences';
import { expireSession, useSession } from '@/stores/session';
import { ApiError, type ApiClient, type ApiRequest } from './client';

const TIMEOUT_MS = 15_000;
const SERVER_DOWN = [502, 503, 504];

/** A refused download comes as bytes, like the file that it stands in for. */
function readableBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

function toApiError(error: unknown): never {
  if (isCancel(error)) throw new ApiError('timeout');
  if (!isAxiosError(error)) throw error;
  const { response } = error;
  if (!response || SERVER_DOWN.includes(response.status)) throw new ApiError('unreachable');
  const reply = errorReply.safeParse(readableBody(response.data)).data;
  throw new ApiError('refused', response.status, reply);
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

async function payloadOf(
  { upload, method }: Endpoint,
  { file, body }: ApiRequest,
): Promise<unknown> {
  if (!upload || !file) return method === 'POST' ? (body ?? {}) : body;
  const form = new FormData();
  form.append(upload, await fileForUpload(file), file.name);
  return form;
}

export function createAxiosClient(): ApiClient {
  const http = create({ withCredentials: true });
  http.interceptors.request.use((config) => {
    config.baseURL = serverAddress();
    config.headers.set({
      ...tokenStore.headers,
      'Accept-Language': usePreferences.getState().language,
    });
    return config;
  });
  http.interceptors.response.use(undefined, toApiError);

  // Not axios's own timeout, which Android reports as a lost connection.
  function requestWithin(
    timeoutMs: number,
    config: AxiosRequestConfig,
  ): Promise<{ data: unknown }> {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), timeoutMs);
    return http.request({ ...config, signal: limit.signal }).finally(() => clearTimeout(timer));
  }

  async function send(endpoint: Endpoint, request: ApiRequest, token?: string): Promise<unknown> {
    const { onUploadProgress } = request;
    const { data } = await requestWithin(request.timeoutMs ?? TIMEOUT_MS, {
      method: endpoint.method,
      url: fillPath(endpoint.path, request.params ?? {}),
      params: request.query,
      data: await payloadOf(endpoint, request),
      responseType: endpoint.download ? 'arraybuffer' : 'json',
      onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': request.idempotencyKey,
        ...(request.file && { 'Content-Type': 'multipart/form-data' }),
      },
    });
    const issued = endpoint.access === 'public' ? tokens.safeParse(data).data : undefined;
    if (issued) await tokenStore.save(issued);
    return data;
  }

  async function refresh(): Promise<string> {
    try {
      const body = { refreshToken: (await tokenStore.read())?.refreshToken };
      const fresh = (await send(signInApi.refresh, { body })) as Tokens;
      // Another tab of this browser may have signed in as someone else.
      if (fresh.userId !== useSession.getState().userId) throw new ApiError('refused', 401);
      return fresh.token;
    } catch (error) {
      if (isUnauthorized(error)) {
        await tokenStore.clear();
        expireSession();
      }
      throw error;
    }
  }

  // Calls that are refused together wait for one refresh.
  let refreshing: Promise<string> | undefined;
  async function tokenOtherThan(refused?: string): Promise<string> {
    const stored = (await tokenStore.read())?.token;
    if (stored !== undefined && stored !== refused) return stored;
    refreshing ??= refresh().finally(() => (refreshing = undefined));
    return refreshing;
  }

  async function endSignIn(): Promise<void> {
    const body = { refreshToken: (await tokenStore.read())?.refreshToken };
    await tokenStore.clear();
    await send(signInApi.signOut, { body });
    tokenStore.setOwesSignOut(false);
  }

  // Shared, since a second one that came late would clear the cookie of the next sign-in.
  let signingOut: Promise<void> | undefined;
  function finishSignOut(): Promise<void> {
    signingOut ??= endSignIn().finally(() => (signingOut = undefined));
    return signingOut;
  }

  async function sendSignedIn(endpoint: Endpoint, request: ApiRequest): Promise<unknown> {
    if (tokenStore.owesSignOut()) await finishSignOut();
    if (endpoint.access === 'public') return send(endpoint, request);
    const token = await tokenOtherThan();
    try {
      return await send(endpoint, request, token);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      return send(endpoint, request, await tokenOtherThan(token));
    }
  }

  return {
    call: (endpoint, request) =>
      sendSignedIn(endpoint, request) as Promise<ReplyOf<typeof endpoint>>,
    download: (endpoint, request) => sendSignedIn(endpoint, request) as Promise<ArrayBuffer>,
    isReachable: () =>
      (tokenStore.owesSignOut()
        ? finishSignOut()
        : requestWithin(TIMEOUT_MS, { url: '/health' })
      ).then(
        () => true,
        () => false,
      ),
    async signOut() {
      tokenStore.setOwesSignOut(true);
      await finishSignOut().catch(() => undefined);
    },
  };
}
