import { attendanceApi, employeesApi, leaveApi } from '@stewardry/contract/people';
import { route, type Route } from '#platform';
import { getAttendance, getRoster, listAttendance } from './attendance-queries';
import {
  attendanceByDepartment,
  attendanceByEmployee,
  attendanceOfEmployee,
} from './attendance-summary';
import { correctLeave } from './correct-leave';
import { decideLeave } from './decide-leave';
import { createEmployee, updateEmployee } from './employee-commands';
import { getEmployee, listEmployees } from './employee-queries';
import { checkAllowance, getLeaveBalance } from './leave-balance';
import { getLeave } from './leave-detail';
import { countAwayByDay, listLeave } from './leave-queries';
import { markRestPresent, recordAttendance } from './record-attendance';
import { requestLeave } from './request-leave';

export const peopleRoutes: Route[] = [
  route(employeesApi.list, (ctx, { query }) => listEmployees(ctx, query)),
  route(employeesApi.get, (ctx, { params }) => getEmployee(ctx, params.id)),
  route(employeesApi.create, (ctx, { body }) => createEmployee(ctx, body)),
  route(employeesApi.update, (ctx, { params, body }) => updateEmployee(ctx, params.id, body)),

  route(leaveApi.list, (ctx, { query }) => listLeave(ctx, query)),
  route(leaveApi.get, (ctx, { params }) => getLeave(ctx, params.id)),
  route(leaveApi.request, (ctx, { body }) => requestLeave(ctx, body)),
  ...(['approve', 'reject', 'cancel'] as const).map((decision) =>
    route(leaveApi[decision], (ctx, { params, body }) =>
      decideLeave(ctx, params.id, decision, body.note),
    ),
  ),
  route(leaveApi.correct, (ctx, { params, body }) => correctLeave(ctx, params.id, body)),
  route(leaveApi.balance, (ctx, { params, query }) => getLeaveBalance(ctx, params.id, query.year)),
  route(leaveApi.checkAllowance, (ctx, { params, query }) => checkAllowance(ctx, params.id, query)),
  route(leaveApi.awayByDay, (ctx, { query }) => countAwayByDay(ctx, query)),

  route(attendanceApi.list, (ctx, { query }) => listAttendance(ctx, query)),
  route(attendanceApi.get, (ctx, { params }) => getAttendance(ctx, params.id)),
  route(attendanceApi.record, (ctx, { body }) => recordAttendance(ctx, body)),
  route(attendanceApi.markRest, (ctx, { body }) => markRestPresent(ctx, body)),
  route(attendanceApi.roster, (ctx, { query }) => getRoster(ctx, query)),
  route(attendanceApi.byEmployee, (ctx, { query }) => attendanceByEmployee(ctx, query)),
  route(attendanceApi.byDepartment, (ctx, { query }) => attendanceByDepartment(ctx, query)),
  route(attendanceApi.ofEmployee, (ctx, { params, query }) =>
    attendanceOfEmployee(ctx, params.id, query.month),
  ),
];
