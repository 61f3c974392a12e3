import type { Day, Language, Role } from '@stewardry/contract';
import type { Database, Db } from './db/database';
import type { Mailer } from './mail/mailer';

export interface Clock {
  now(): Date;
}

export interface SmsSender {
  send(message: { to: string; text: string }): Promise<void>;
}

/** What an entry point hands in. */
export interface Dependencies {
  db: Database;
  mail: Mailer;
  /** Absent where the operator has named no gateway. */
  sms?: SmsSender;
  clock: Clock;
  /** The app's address in a browser, without a slash at the end. */
  publicUrl: string;
  /** After the first account, only invited addresses may sign up. */
  invitedOnly?: boolean;
  /** How many mails one user may cause in 24 hours, where the usual number won't do. */
  dailyMailCap?: number;
}

export interface Posting {
  entryId: string;
  date: Day;
  /** The entry that this one reverses. */
  reversesId: string | null;
  accountIds: readonly string[];
}

/** The one call from a lower module to those above it. */
export interface Hooks {
  afterPosting(ctx: OrgContext, postings: readonly Posting[]): Promise<void>;
}

export interface Services extends Dependencies {
  hooks: Hooks;
}

export interface PublicContext {
  /** The request's transaction. */
  db: Db;
  services: Services;
  now: Date;
  /** The language to answer in. */
  language: Language;
}

export interface UserContext extends PublicContext {
  user: { id: string; email: string; name: string; signInId: string };
}

/** Enough to read an institution's records, for work that no member is waiting for. */
export interface OrgRecords {
  db: Db;
  org: { id: string };
}

export interface OrgContext extends UserContext {
  org: {
    id: string;
    name: string;
    address: string | null;
    currency: string;
    minorUnit: number;
    fiscalStartMonth: number;
    timeZone: string;
    approvalThreshold: string;
  };
  member: { id: string; role: Role; departmentId: string | null; employeeId: string | null };
  /** Today in the institution's time zone. */
  today: Day;
}
