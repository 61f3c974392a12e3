// Counted in PostgreSQL, so that every server process sees the same counts.
import { sql } from 'kysely';
import { Refusal, type PublicContext } from '#platform';
import { DAY, later, MINUTE } from './time';

export interface Limit {
  key: string;
  most: number;
  windowMs: number;
}

/** Who is trying, and for which address. */
export interface Attempt {
  email: string;
  caller: string;
}

const KNOWN_FOR_MS = 90 * DAY;
const QUARTER_HOUR = 15 * MINUTE;

function limit(most: number, windowMs: number, ...subject: string[]): Limit {
  return { key: [windowMs, ...subject].join(' '), most, windowMs };
}

export async function rememberCaller({ db, now }: PublicContext, attempt: Attempt): Promise<void> {
  const expiresAt = later(now, KNOWN_FOR_MS);
  await db
    .insertInto('knownCallers')
    .values({ ...attempt, expiresAt })
    .onConflict((known) => known.columns(['email', 'caller']).doUpdateSet({ expiresAt }))
    .execute();
}

/** Others can use a shared limit up, so it spares a network where the address has signed in. */
async function unlessKnown(
  { db, now }: PublicContext,
  { email, caller }: Attempt,
  shared: Limit[],
): Promise<Limit[]> {
  const known = await db
    .selectFrom('knownCallers')
    .select('email')
    .where('email', '=', email)
    .where('caller', '=', caller)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  return known ? [] : shared;
}

/** Passwords and codes count apart, so that one stays open while the other is being guessed at. */
export async function wrongGuessLimits(
  ctx: PublicContext,
  attempt: Attempt,
  secret: 'password' | 'code',
): Promise<Limit[]> {
  const { email, caller } = attempt;
  const shared = [
    limit(30, QUARTER_HOUR, secret, email),
    limit(100, QUARTER_HOUR, 'guess', caller),
  ];
  return [
    limit(10, QUARTER_HOUR, secret, email, caller),
    ...(await unlessKnown(ctx, attempt, shared)),
  ];
}

/** Each code is five more guesses, so these also bound the guessing of codes over a day. */
export async function codeLimits(ctx: PublicContext, attempt: Attempt): Promise<Limit[]> {
  const { email, caller } = attempt;
  const shared = [limit(40, DAY, 'send', email), limit(1000, DAY, 'send', caller)];
  return [
    limit(5, QUARTER_HOUR, 'send', email, caller),
    limit(15, DAY, 'send', email, caller),
    ...(await unlessKnown(ctx, attempt, shared)),
  ];
}

export function signUpLimits(caller: string): Limit[] {
  return [limit(2000, DAY, 'sign-up', caller)];
}

/** For a number that nobody has confirmed yet, and that may be a stranger's. */
export function newPhoneLimits(phone: string, caller: string): Limit[] {
  return [limit(5, DAY, 'phone', phone), limit(300, DAY, 'phone', caller)];
}

function tooFrequent(now: Date, windowEnds: string[]): Refusal {
  const minutes = Math.ceil((Math.max(...windowEnds.map(Date.parse)) - now.getTime()) / MINUTE);
  const params = { minutes, hours: Math.ceil(minutes / 60) };
  return new Refusal(429, minutes > 60 ? 'identity.waitHours' : 'identity.waitMinutes', { params });
}

/** Refuses where a limit is used up. */
export async function requireRoom({ db, now }: PublicContext, limits: Limit[]): Promise<void> {
  const { rows } = await sql<{ expiresAt: string }>`
    select c.expires_at
    from unnest(${limits.map(({ key }) => key)}::text[], ${limits.map(({ most }) => most)}::int[])
      as l (key, most)
    join limit_counts c using (key)
    where c.count >= l.most and c.expires_at > ${now}`.execute(db);
  const windowEnds = rows.map(({ expiresAt }) => expiresAt);
  if (windowEnds.length > 0) throw tooFrequent(now, windowEnds);
}

/** Counts one against each limit, and refuses where that is one too many. */
export async function spend({ db, now }: PublicContext, limits: Limit[]): Promise<void> {
  const windowEnds: string[] = [];
  for (const { key, most, windowMs } of limits) {
    const { rows } = await sql<{ count: number; expiresAt: string }>`
      insert into limit_counts as c (key, count, expires_at)
      values (${key}, 1, ${later(now, windowMs)})
      on conflict (key) do update set
        count = case when c.expires_at > ${now} then c.count + 1 else 1 end,
        expires_at = case when c.expires_at > ${now} then c.expires_at else excluded.expires_at end
      returning count, expires_at`.execute(db);
    windowEnds.push(...rows.filter(({ count }) => count > most).map(({ expiresAt }) => expiresAt));
  }
  if (windowEnds.length > 0) throw tooFrequent(now, windowEnds);
}
