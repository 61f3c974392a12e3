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
import { asMember, identifyMember, identifyUser } from './caller';
import { readInput } from './input';
import { recentCaller } from './recent-callers';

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

type Work<E extends Endpoint, Result> = (
  ctx: ContextFor<E>,
  input: InputOf<E>,
) => Result | Promise<Result>;

class CallerChanged extends Error {}

/** One request to an endpoint, and the steps from which its answer is made. */
export class Exchange<E extends Endpoint> {
  constructor(
    readonly endpoint: E,
    readonly services: Services,
    readonly request: FastifyRequest,
    readonly reply: FastifyReply,
  ) {}

  /** Opens a transaction, checks the caller's token, membership and role, then the input. */
  transact<Result>(mode: Mode, work: Work<E, Result>): Promise<Result> {
    return this.open(mode, async (ctx) => this.run(await this.identify(ctx), work));
  }

  /**
   * As `transact`, a round trip sooner, for work that has no effect outside its transaction. It
   * starts as the member that the token last stood for, while the database checks that again. If
   * anything has changed, the work and its outcome are discarded, and it starts afresh.
   */
  async transactAhead<Result>(mode: Mode, work: Work<E, Result>): Promise<Result> {
    const { access } = this.endpoint;
    if (access === 'public' || access === 'user') return this.transact(mode, work);
    const { authorization } = this.request.headers;
    const { expected, confirm } = recentCaller(authorization, this.orgId);
    const ahead = this.open(mode, async (ctx) => {
      const checking = identifyMember(ctx, authorization, this.orgId);
      const start = async (): Promise<Result> =>
        this.run(expected ? asMember(ctx, expected) : await checking, work);
      const working = start();
      const [checked] = await Promise.allSettled([checking, working]);
      const holds = confirm(checked.status === 'fulfilled' ? checked.value : undefined);
      if (expected && !holds) throw new CallerChanged();
      return working;
    });
    return ahead.catch((error: unknown) => {
      if (!(error instanceof CallerChanged)) throw error;
      this.request.org = null;
      return this.transact(mode, work);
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

  private get orgId(): string | null {
    return field.id.safeParse((this.request.params as { orgId?: string }).orgId).data ?? null;
  }

  private open<Result>(mode: Mode, work: (ctx: PublicContext) => Promise<Result>): Promise<Result> {
    const { services, request } = this;
    const language = pickLanguage(request.headers['accept-language']);
    return services.db.transact(mode, this.orgId, (db) =>
      work({ db, services, language, now: services.clock.now() }),
    );
  }

  private identify(ctx: PublicContext): PublicContext | Promise<PublicContext> {
    const { access } = this.endpoint;
    const { authorization } = this.request.headers;
    if (access === 'public') return ctx;
    if (access === 'user') return identifyUser(ctx, authorization);
    return identifyMember(ctx, authorization, this.orgId);
  }

  private run<Result>(ctx: PublicContext, work: Work<E, Result>): Result | Promise<Result> {
    const { endpoint, request } = this;
    if (endpoint.access !== 'public' && endpoint.access !== 'user') {
      const { member, org } = ctx as OrgContext;
      if (!can(member.role, endpoint.access)) throw forbidden();
      request.org = org;
    }
    return work(ctx as ContextFor<E>, readInput(endpoint, request, request.org?.minorUnit));
  }
}
