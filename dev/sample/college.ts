import type { Day, Role } from '@stewardry/contract';
import type { Caller } from '../api-caller';
import type { DepartmentName } from './logins';

export const FISCAL_START_MONTH = 9;

/** What each module's part of the sample is made with. */
export interface College {
  /** Calls the API as the sample login of a role. */
  as: Record<Role, Caller>;
  memberIds: Record<Role, string>;
  departmentIds: Record<DepartmentName, string>;
  /** The first day of the previous fiscal year. The server's clock stands there during set-up. */
  firstDay: Day;
  today: Day;
  /** Plans something for a day. After set-up, all plans up to today run in order, on their days. */
  on: (day: Day, happen: () => Promise<unknown>) => void;
}
