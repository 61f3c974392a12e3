import * as z from 'zod';
import type { Permission } from './permissions';

/** Anyone, any signed-in user, or an active member of the path's institution with a permission. */
export type Access = 'public' | 'user' | Permission;

/** The one declaration of a call. Validation, role checks, OpenAPI and the client derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Every `:name` is a UUID, unless `params` says otherwise. */
  path: string;
  access: Access;
  summary: string;
  params?: Record<string, z.ZodType<string>>;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The name of the multipart field that carries a file. */
  upload?: string;
  /** The media types of a reply that is a file and not JSON. */
  download?: readonly string[];
  reply: z.ZodType;
  /** 200 unless given. */
  status?: 201 | 202;
}

export function endpoint<const Declared extends Endpoint>(declared: Declared): Declared {
  return declared;
}

type NamesIn<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | NamesIn<Tail>
    : Rest
  : never;

/** The path's parameters, without the institution, which both sides already know. */
export type ParamsOf<E extends Endpoint> = {
  [Name in Exclude<NamesIn<E['path']>, 'orgId'>]: E extends {
    params: Record<Name, infer Schema extends z.ZodType>;
  }
    ? z.output<Schema>
    : string;
};

type Sent<Schema> = Schema extends z.ZodType ? z.input<Schema> : undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export type QueryOf<E extends Endpoint> = Sent<E['query']>;
export type BodyOf<E extends Endpoint> = Sent<E['body']>;
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

/** What a server handler is given, once checked. */
export interface InputOf<E extends Endpoint> {
  params: ParamsOf<E>;
  query: Parsed<E['query']>;
  body: Parsed<E['body']>;
}

export function paramNames(path: string): string[] {
  return path.split('/').flatMap((part) => (part.startsWith(':') ? [part.slice(1)] : []));
}

export function fillPath(path: string, params: Record<string, unknown>): string {
  return path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (typeof value !== 'string') throw new TypeError(`${path} needs ${name}`);
    return encodeURIComponent(value);
  });
}

export const errorReply = z.looseObject({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type ErrorReply = z.output<typeof errorReply>;
