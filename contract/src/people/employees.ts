import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';

export const EMPLOYEE_STATUSES = ['active', 'suspended', 'terminated'] as const;
export type EmployeeStatus = (typeof EMPLOYEE_STATUSES)[number];

export const employeeInput = z.object({
  number: field.text(40),
  fullName: field.text(200),
  departmentId: field.id,
  jobTitle: field.text(120),
  hireDate: field.day,
  monthlySalary: field.money('nonNegative'),
  status: z.enum(EMPLOYEE_STATUSES).optional(),
  /** The first day of a suspension, or the last day of employment. Today unless given. */
  statusDate: field.optional(field.day),
  /** Days of annual leave in a calendar year. */
  leaveAllowance: field.optional(field.integer(0, 366)),
  /** The member who signs in as this employee. */
  memberId: field.optional(field.id),
});
export type EmployeeInput = z.output<typeof employeeInput>;

export const employeeChanges = field.changesTo(employeeInput);
export type EmployeeChanges = z.output<typeof employeeChanges>;

/** What the app asks for when it suspends, terminates or reinstates. */
export const statusChange = z.object({ status: z.enum(EMPLOYEE_STATUSES), statusDate: field.day });

export const employeeQuery = listQuery.extend({
  departmentId: field.optional(field.id),
  status: z.enum(EMPLOYEE_STATUSES).optional(),
});
export type EmployeeQuery = z.output<typeof employeeQuery>;

export const employee = z.object({
  id: out.id,
  orgId: out.id,
  number: z.string(),
  fullName: z.string(),
  departmentId: out.id,
  departmentName: z.string(),
  jobTitle: z.string(),
  hireDate: out.day,
  /** Only for HR, administrators and the employee. */
  monthlySalary: out.money.optional(),
  status: z.enum(EMPLOYEE_STATUSES),
  statusDate: out.day.nullable(),
  leaveAllowance: z.int().nullable(),
  /** The last day of the approved leave that covers today. */
  onLeaveUntil: out.day.nullable(),
  memberId: out.id.nullable(),
  memberEmail: z.string().nullable(),
  memberRemoved: z.boolean(),
  version: z.int(),
});
export type Employee = z.output<typeof employee>;

export const employeesApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/employees',
    access: 'employees.read',
    summary: 'List employees; a manager gets those of their departments',
    query: employeeQuery,
    reply: pageOf(employee),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/employees/:id',
    access: 'member',
    summary: 'Read an employee: yourself, or someone you are responsible for',
    reply: employee,
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/employees',
    access: 'people.keep',
    summary: 'Add an employee',
    body: employeeInput,
    reply: employee,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/employees/:id',
    access: 'people.keep',
    summary: 'Change, suspend, terminate or reinstate an employee',
    body: employeeChanges,
    reply: employee,
  }),
};
