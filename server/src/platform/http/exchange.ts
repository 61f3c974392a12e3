import {
  can,
  field,
  pickLanguage,
  withMinorUnit,
  type Endpoint,
  type InputOf,
} from '@stewardry/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { OrgContext, PublicContext, Services, UserContext } from '../context';
import type { Mode } from '../db/database';
import { forbidden } from '../refusal';
import { identifyMember, identifyUser } from './caller';
import { readInput } from './input';

declare module 'fastify' {
  interface FastifyRequest {
    /** Known once the caller has been identified as a member. */
    org: OrgContext['org'] | null;
  }
}

export type ContextFor<E extends Endpoint> = E['access'] extends 'public'
  ? PublicContext
  : E['access'] extends 'user'
    ? UserContext
    : OrgContext;

/** One request to an endpoint, and the steps from which its answer is made. */
export class Exchange<E extends Endpoint> {
  constructor(
    readonly endpoint: E,
    readonly services: Services,
    readonly request: FastifyRequest,
    readonly reply: FastifyReply,
  ) {}

  /** Opens a transaction, checks the caller's token, membership and role, then the input. */
  transact<Result>(
    mode: Mode,
    work: (ctx: ContextFor<E>, input: InputOf<E>) => Result | Promise<Result>,
  ): Promise<Result> {
    const { services, request, endpoint } = this;
    const orgId = field.id.safeParse((request.params as { orgId?: string }).orgId).data ?? null;
    const language = pickLanguage(request.headers['accept-language']);
    return services.db.transact(mode, orgId, async (db) => {
      const ctx = await this.admit({ db, services, language, now: services.clock.now() }, orgId);
      return work(ctx as ContextFor<E>, readInput(endpoint, request, request.org?.minorUnit));
    });
  }

  /** The reply as JSON. Fields that the contract doesn't name are left out. */
  serialize(result: z.input<E['reply']>): string {
    const shape = (): unknown => this.endpoint.reply.parse(result);
    return JSON.stringify(withMinorUnit(this.request.org?.minorUnit, shape));
  }

  async sendJson(json: string): Promise<void> {
    await this.reply
      .code(this.endpoint.status ?? 200)
      .type('application/json; charset=utf-8')
      .send(json);
  }

  private async admit(ctx: PublicContext, orgId: string | null): Promise<PublicContext> {
    const { access } = this.endpoint;
    const { authorization } = this.request.headers;
    if (access === 'public') return ctx;
    if (access === 'user') return identifyUser(ctx, authorization);
    const admitted = await identifyMember(ctx, authorization, orgId);
    if (!can(admitted.member.role, access)) throw forbidden();
    this.request.org = admitted.org;
    return admitted;
  }
}
