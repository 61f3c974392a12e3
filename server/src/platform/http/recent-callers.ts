import type { OrgContext } from '../context';
import { sha256 } from '../secrets';

export type Caller = Pick<OrgContext, 'user' | 'org' | 'member'>;

const MAX_CALLERS = 5000;

const callers = new Map<string, string>();

export interface RecentCaller {
  /** Who made the last request with this token here. It proves nothing about this one. */
  expected: Caller | undefined;
  /** Notes who the caller really is, and says whether that was expected. */
  confirm: (caller: Caller | undefined) => boolean;
}

export function recentCaller(
  authorization: string | undefined,
  orgId: string | null,
): RecentCaller {
  const key = sha256(`${orgId} ${authorization}`).toString('base64');
  const remembered = callers.get(key);
  return {
    expected: remembered === undefined ? undefined : (JSON.parse(remembered) as Caller),
    confirm(caller) {
      const found =
        caller && JSON.stringify({ user: caller.user, org: caller.org, member: caller.member });
      if (found === remembered) return true;
      if (callers.size >= MAX_CALLERS) callers.clear();
      if (found) callers.set(key, found);
      else callers.delete(key);
      return false;
    },
  };
}
