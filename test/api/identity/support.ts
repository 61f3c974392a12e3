import { httpClient } from '../../support/http-client';
import { PASSWORD, signUp } from '../../support/institution';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const codeIn = (message) => /\b\d{6}\b/.exec(message.text)[0];
export const mailedCode = async (server, email) => codeIn((await server.mailTo(email)).at(-1));
export const otherThan = (code) => (code === '000000' ? '111111' : '000000');
export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, at) => make(at)));

/** A new account whose first mail has gone, so that any later one is the newest. */
export async function unconfirmedUser(server, options?) {
  const user = await signUp(server, options);
  return { ...user, confirmationCode: await mailedCode(server, user.email) };
}

export async function confirmedUser(server, options?) {
  const user = await unconfirmedUser(server, options);
  await user.post('/auth/email/confirm', { code: user.confirmationCode });
  return user;
}

/** Someone signed out. `network` counts only on a server that trusts its proxy. */
export function visitor(server, network = '192.0.2.1') {
  const post = (path, body, headers?) =>
    httpClient(server.url).try.post(path, body, { 'x-forwarded-for': network, ...headers });
  return {
    post,
    signIn: (email, password = PASSWORD) => post('/auth/login', { email, password }),
    verify: (email, code) => post('/auth/otp/verify', { email, code }),
    refresh: ({ refreshToken }) => post('/auth/refresh', { refreshToken }),
    async askForCode(email, path = '/auth/otp/request') {
      await post(path, { email });
      return mailedCode(server, email);
    },
  };
}

export async function isSignedIn(server, { token }) {
  return (await httpClient(server.url, token).try.get('/auth/me')).status === 200;
}
