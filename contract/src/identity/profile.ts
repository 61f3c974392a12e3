import * as z from 'zod';
import { endpoint, LANGUAGES, out } from '../core';
import { newPassword, oneTimeCode, personName, phoneNumber, typedPassword } from './fields';

export const profile = z.object({
  id: out.id,
  email: z.string(),
  name: z.string().nullable(),
  language: z.enum(LANGUAGES),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  phone: z.string().nullable(),
});
export type Profile = z.output<typeof profile>;

export const profileApi = {
  get: endpoint({
    method: 'GET',
    path: '/auth/me',
    access: 'user',
    summary: 'Read your profile',
    reply: profile,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/auth/me',
    access: 'user',
    summary: 'Change your name or language',
    body: z.object({
      name: personName,
      language: z.enum(LANGUAGES).optional(),
    }),
    reply: profile,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/auth/password',
    access: 'user',
    summary: 'Change your password, and end your other sign-ins',
    body: z.object({ currentPassword: typedPassword.optional(), password: newPassword }),
    reply: profile,
  }),
  requestEmailCode: endpoint({
    method: 'POST',
    path: '/auth/email/request',
    access: 'user',
    summary: 'Ask for a new code to confirm your address',
    reply: out.nothing,
    status: 202,
  }),
  confirmEmail: endpoint({
    method: 'POST',
    path: '/auth/email/confirm',
    access: 'user',
    summary: 'Confirm your address with its code',
    body: z.object({ code: oneTimeCode }),
    reply: profile,
  }),
  requestPhoneCode: endpoint({
    method: 'POST',
    path: '/auth/phone/request',
    access: 'user',
    summary: 'Ask for a code to confirm a phone number',
    body: z.object({ phone: phoneNumber }),
    reply: out.nothing,
    status: 202,
  }),
  confirmPhone: endpoint({
    method: 'POST',
    path: '/auth/phone/confirm',
    access: 'user',
    summary: 'Confirm a phone number with its code',
    body: z.object({ code: oneTimeCode }),
    reply: profile,
  }),
  removePhone: endpoint({
    method: 'DELETE',
    path: '/auth/phone',
    access: 'user',
    summary: 'Remove your phone number',
    reply: profile,
  }),
};
