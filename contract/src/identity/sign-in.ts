import * as z from 'zod';
import { endpoint, field, out } from '../core';
import { codeRequest, newPassword, oneTimeCode, personName, typedPassword } from './fields';

/** A browser sends this header, and gets its refresh token as an HttpOnly cookie instead. */
export const COOKIE_SIGN_IN_HEADER = 'x-refresh-cookie';

export const tokens = z.object({
  token: z.string(),
  refreshToken: z.string().nullable(),
  userId: out.id,
});
export type Tokens = z.output<typeof tokens>;

const refreshBody = z.object({ refreshToken: field.optional(field.text(200)) });

export const signInApi = {
  options: endpoint({
    method: 'GET',
    path: '/auth/options',
    access: 'public',
    summary: 'Read which ways of signing in this server offers',
    reply: z.object({ sms: z.boolean(), invitedOnly: z.boolean() }),
  }),
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Create an account and sign in',
    body: z.object({
      name: personName,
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
    body: z.object({ email: field.email, password: typedPassword }),
    reply: tokens,
  }),
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/otp/request',
    access: 'public',
    summary: 'Ask for a sign-in code',
    body: codeRequest,
    reply: out.nothing,
    status: 202,
  }),
  withCode: endpoint({
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    summary: 'Sign in with a code, creating the account if there is none',
    body: z.object({ email: field.email, code: oneTimeCode }),
    reply: tokens,
  }),
  requestReset: endpoint({
    method: 'POST',
    path: '/auth/password/forgot',
    access: 'public',
    summary: 'Ask for a code with which to choose a new password',
    body: codeRequest,
    reply: out.nothing,
    status: 202,
  }),
  reset: endpoint({
    method: 'POST',
    path: '/auth/password/reset',
    access: 'public',
    summary: 'Choose a new password with a code, and sign in',
    body: z.object({ email: field.email, code: oneTimeCode, password: newPassword }),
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
  signOutEverywhere: endpoint({
    method: 'POST',
    path: '/auth/logout-all',
    access: 'user',
    summary: 'End all your sign-ins',
    reply: out.nothing,
  }),
};
