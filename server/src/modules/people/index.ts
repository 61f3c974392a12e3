export { getRoster, listAttendance } from './attendance-queries';
export {
  attendanceByDepartment,
  attendanceByEmployee,
  attendanceOfEmployee,
} from './attendance-summary';
export * from './counts';
export * from './employee-commands';
export { BY_NAME, employeesOf, getEmployee, listEmployees } from './employee-queries';
export { findEmployments, requireEmployedOn, workedBetween } from './employment';
export { awaitingLeave, listLeave } from './leave-queries';
export { peopleRoutes } from './routes';
export { employeeScope, keepsPeople } from './visibility';
