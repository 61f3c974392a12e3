import * as z from 'zod';
import { endpoint, field, LANGUAGES, out } from '../core';

export const profile = z.object({
  id: out.id,
  email: z.string(),
  name: z.string().nullable(),
  language: z.enum(LANGUAGES),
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
      name: field.optional(field.text(120)),
      language: z.enum(LANGUAGES).optional(),
    }),
    reply: profile,
  }),
};
