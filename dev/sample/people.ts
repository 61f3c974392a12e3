import { dayToDate, plusDays, ROLES, type Day, type Role } from '@stewardry/contract';
import {
  attendanceApi,
  employeesApi,
  leaveApi,
  type Employee,
  type LeaveDecision,
  type LeaveType,
} from '@stewardry/contract/people';
import { seededRandom } from '../random';
import type { College } from './college';
import { SAMPLE_LOGINS } from './logins';
import { LOGIN_JOBS, OTHER_STAFF } from './staff';

const DAYS_OF_ATTENDANCE = 62;
const LEAVER = 'Martin Fuchs';
const SUSPENDED = 'Victor Adeyemi';

/** `start` counts days from today. Without a decision it is still pending. */
const LEAVE: [
  name: string,
  type: LeaveType,
  start: number,
  days: number,
  reason: string,
  decision?: LeaveDecision,
  note?: string,
][] = [
  ['Elias Berg', 'annual', -150, 12, 'Walking holiday', 'approve'],
  ['Elias Berg', 'annual', -75, 5, 'Trip with friends', 'reject', 'That is the week of the exams.'],
  ['Elias Berg', 'unpaid', -40, 1, 'Moving house', 'cancel', 'We move at the weekend after all.'],
  ['Elias Berg', 'sick', -3, 2, 'Flu', 'approve', 'Get well soon.'],
  ['Elias Berg', 'annual', 35, 5, "My sister's wedding", 'approve', 'Layla takes your classes.'],
  ['Elias Berg', 'annual', 12, 3, 'Visiting my parents'],
  ['Mei Tanaka', 'annual', -120, 10, 'Family visit', 'approve'],
  ['Mei Tanaka', 'annual', 47, 7, 'Holiday'],
  ['Helen Okafor', 'annual', 25, 5, 'Holiday', 'approve'],
  ['Helen Okafor', 'annual', 60, 2, "My son's graduation"],
  ['Amira Haddad', 'annual', 70, 7, 'Holiday', 'approve'],
  ['Farid Rahman', 'annual', -90, 14, 'Family visit', 'approve'],
  ['Beatriz Lima', 'annual', 18, 4, 'Long weekend', 'approve'],
  ['Peter Novak', 'sick', -22, 3, 'Back pain', 'approve'],
  ['Samuel Mensah', 'annual', 20, 5, 'Holiday'],
  ['Daniel Osei', 'annual', 11, 5, 'Holiday', 'approve'],
  ['Priya Raman', 'sick', -1, 4, 'Recovering from dental surgery', 'approve'],
  ['Owen Pritchard', 'unpaid', 13, 2, 'Sitting an exam'],
  ['Tomás Herrera', 'annual', 55, 31, 'A long visit home'],
  ['Karim Saleh', 'annual', -4, 10, 'Holiday', 'approve'],
  ['Clara Jensen', 'annual', -33, 5, 'Holiday', 'approve'],
  ['Wei Zhang', 'annual', 5, 9, 'Family visit', 'approve'],
  ['Lucy Brennan', 'unpaid', -9, 14, 'Caring for my father', 'approve'],
];

async function hireStaff({ as, memberIds, departmentIds, firstDay }: College): Promise<Employee[]> {
  const random = seededRandom('staff');
  const logins = ROLES.map((role): (typeof OTHER_STAFF)[number] => {
    const { name, department } = SAMPLE_LOGINS[role];
    return [name, department, ...LOGIN_JOBS[role]];
  });
  const staff: Employee[] = [];
  for (const [fullName, department, jobTitle, monthlySalary] of [...logins, ...OTHER_STAFF]) {
    const role = ROLES[staff.length];
    const body = {
      number: `E-${101 + staff.length}`,
      fullName,
      departmentId: departmentIds[department],
      jobTitle,
      hireDate: plusDays(firstDay, -random.between(20, 3600)),
      monthlySalary,
      leaveAllowance: 30,
      memberId: role && memberIds[role],
    };
    staff.push(await as.hr(employeesApi.create, { body }));
  }
  return staff;
}

function planDepartures({ as, today, on }: College, staff: Employee[]): void {
  for (const { id, fullName } of staff) {
    if (fullName !== LEAVER && fullName !== SUSPENDED) continue;
    const status = fullName === LEAVER ? 'terminated' : 'suspended';
    const statusDate = plusDays(today, fullName === LEAVER ? -45 : -6);
    on(statusDate, () =>
      as.hr(employeesApi.update, { params: { id }, body: { status, statusDate } }),
    );
  }
}

function approverOf(employee: Employee, role: Role | undefined): Role {
  if (role === 'hr') return 'admin';
  return employee.departmentName === 'Science' && role !== 'manager' ? 'manager' : 'hr';
}

function planLeave({ as, memberIds, today, on }: College, employee: Employee): void {
  const role = ROLES.find((login) => memberIds[login] === employee.memberId);
  const asker = as[role ?? 'hr'];
  for (const [name, type, start, days, reason, decision, note] of LEAVE) {
    if (name !== employee.fullName) continue;
    const dates = { fromDate: plusDays(today, start), toDate: plusDays(today, start + days - 1) };
    const askedOn = type === 'sick' ? start : Math.min(start - 14, decision ? -5 : -1);
    on(plusDays(today, askedOn), async () => {
      const body = { employeeId: employee.id, type, reason, ...dates };
      const { id } = await asker(leaveApi.request, { body });
      if (!decision) return;
      const decider = decision === 'cancel' ? asker : as[approverOf(employee, role)];
      on(plusDays(today, type === 'sick' ? askedOn : askedOn + 1), () =>
        decider(leaveApi[decision], { params: { id }, body: { note } }),
      );
    });
  }
}

function planAttendance({ as, today, on }: College, staff: Employee[]): void {
  const random = seededRandom('attendance');
  const away = [LEAVER, SUSPENDED, ...LEAVE.map(([name]) => name)];
  const regulars = staff.filter(({ fullName }) => !away.includes(fullName));
  const around = (hour: string): string => `${hour}:${random.between(10, 55)}`;

  const recordDay = async (date: Day): Promise<void> => {
    const isOver = date < today;
    for (const { id } of regulars.filter(() => random.chance(isOver ? 0.2 : 0.8))) {
      const times = { checkIn: around('08'), checkOut: isOver ? around('16') : null };
      const day = random.chance(0.15) ? { status: 'absent' as const } : times;
      await as.hr(attendanceApi.record, { body: { employeeId: id, date, ...day } });
    }
    if (!isOver) return;
    await as.hr(attendanceApi.markRest, { body: { date, checkIn: '08:30', checkOut: '16:30' } });
  };
  for (let age = DAYS_OF_ATTENDANCE; age >= 0; age -= 1) {
    const date = plusDays(today, -age);
    const isWeekend = dayToDate(date).getDay() % 6 === 0;
    // HR catches up the next day, by when that day's sick leave has been approved.
    if (!isWeekend || age === 0) on(age === 0 ? date : plusDays(date, 1), () => recordDay(date));
  }
}

export async function addPeople(college: College): Promise<void> {
  const staff = await hireStaff(college);
  planDepartures(college, staff);
  for (const employee of staff) planLeave(college, employee);
  planAttendance(college, staff);
}
