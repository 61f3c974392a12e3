import * as z from 'zod';
import { endpoint, field, out } from '../core';

/** A browser sends this header, and gets its refresh token as an HttpOnly cookie instead. */
export const COOKIE_SIGN_IN_HEADER = 'x-refresh-cookie';

export const newPassword = field.exactText(200).min(8);

export const tokens = z.object({
  token: z.string(),
  refreshToken: z.string().nullable(),
  userId: out.id,
});
export type Tokens = z.output<typeof tokens>;

const refreshBody = z.object({ refreshToken: field.optional(field.text(200)) });

export const signInApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Create an account and sign in',
    body: z.object({
      name: field.optional(field.text(120)),
      email: field.email,
      password: newPassword,
    }),
    reply: tokens,
    status: 201,
  }),
  withPassword: endpoint({
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in with a password',
    body: z.object({ email: field.email, password: field.exactText(200).min(1) }),
    reply: tokens,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshBody,
    reply: tokens,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    access: 'public',
    summary: 'End this sign-in',
    body: refreshBody,
    reply: out.nothing,
  }),
};
