import type { Role } from '@stewardry/contract';
import type { DepartmentName } from './logins';

/** The job title and monthly salary of each sample login. */
export const LOGIN_JOBS: Record<Role, [jobTitle: string, monthlySalary: number]> = {
  admin: ['Principal', 5400],
  hr: ['HR officer', 3300],
  finance: ['Bursar', 4100],
  budget: ['Budget officer', 3300],
  purchasing: ['Purchasing officer', 3100],
  storekeeper: ['Storekeeper', 2600],
  manager: ['Head of Science', 4500],
  employee: ['Chemistry teacher', 3200],
};

export const OTHER_STAFF: [
  fullName: string,
  department: DepartmentName,
  jobTitle: string,
  monthlySalary: number,
][] = [
  ['Nora Lindqvist', 'Administration', 'Receptionist', 2200],
  ['Daniel Osei', 'Science', 'Physics teacher', 3400],
  ['Priya Raman', 'Science', 'Biology teacher', 3300],
  ['Tomás Herrera', 'Science', 'Mathematics teacher', 3300],
  ['Layla Mansour', 'Science', 'Chemistry teacher', 3100],
  ['Owen Pritchard', 'Science', 'Laboratory technician', 2200],
  ['Sofia Marchetti', 'Science', 'Teaching assistant', 1800],
  ['Ruth Abernathy', 'Library', 'Head librarian', 3300],
  ['Karim Saleh', 'Library', 'Librarian', 2600],
  ['Hana Kovač', 'Library', 'Library assistant', 2000],
  ['George Whitlock', 'Facilities', 'Site manager', 3000],
  ['Ines Duarte', 'Facilities', 'Caretaker', 2100],
  ['Victor Adeyemi', 'Facilities', 'Groundskeeper', 1900],
  ['Yusuf Demir', 'Computing', 'Head of Computing', 4200],
  ['Clara Jensen', 'Computing', 'Computing teacher', 3300],
  ['Wei Zhang', 'Computing', 'Network administrator', 3300],
  ['Maya Goldberg', 'Computing', 'Support technician', 2400],
  ['Rosa Delgado', 'Catering', 'Head cook', 2900],
  ['Ahmed Nasser', 'Catering', 'Cook', 2300],
  ['Lucy Brennan', 'Catering', 'Kitchen assistant', 1900],
  ['Martin Fuchs', 'Catering', 'Kitchen assistant', 1900],
];
