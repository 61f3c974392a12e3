import type { Employee, LeaveStatus, LeaveType, RosterStatus } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill, type IconName, type StatusLook } from '@/components';

const EMPLOYEE_LOOKS: Record<Employee['status'] | 'onLeave', StatusLook> = {
  active: { tone: 'good' },
  onLeave: { tone: 'warning', icon: 'calendar-outline' },
  suspended: { tone: 'bad', icon: 'pause' },
  terminated: { tone: 'neutral' },
};

export const LEAVE_LOOKS: Record<LeaveStatus, StatusLook> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'good', icon: 'checkmark' },
  rejected: { tone: 'bad', icon: 'close' },
  cancelled: { tone: 'neutral', icon: 'remove' },
};

export const LEAVE_ICONS: Record<LeaveType, IconName> = {
  annual: 'sunny-outline',
  sick: 'medkit-outline',
  unpaid: 'pause-outline',
};

export const ATTENDANCE_LOOKS: Record<RosterStatus, StatusLook> = {
  unrecorded: { tone: 'neutral' },
  present: { tone: 'good', icon: 'checkmark' },
  absent: { tone: 'bad', icon: 'close' },
  leave: { tone: 'warning', icon: 'calendar-outline' },
};

export function EmployeePill({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation('people');
  const status = employee.onLeaveUntil ? 'onLeave' : employee.status;
  return <StatusPill label={t(`employee.status.${status}`)} {...EMPLOYEE_LOOKS[status]} />;
}

export function LeavePill({ status }: { status: LeaveStatus }): ReactNode {
  const { t } = useTranslation('people');
  return <StatusPill label={t(`leave.status.${status}`)} {...LEAVE_LOOKS[status]} />;
}

export function AttendancePill({ status }: { status: RosterStatus }): ReactNode {
  const { t } = useTranslation('people');
  return <StatusPill label={t(`attendance.status.${status}`)} {...ATTENDANCE_LOOKS[status]} />;
}
