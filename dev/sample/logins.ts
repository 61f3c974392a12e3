import type { Role } from '@stewardry/contract';

export const DEPARTMENTS = [
  'Administration',
  'Science',
  'Library',
  'Facilities',
  'Computing',
  'Catering',
] as const;
export type DepartmentName = (typeof DEPARTMENTS)[number];

export const SAMPLE_PASSWORD = 'riverside-sample';

export const SAMPLE_LOGINS: Record<
  Role,
  { email: string; name: string; department: DepartmentName }
> = {
  admin: { email: 'admin@riverside.example', name: 'Amira Haddad', department: 'Administration' },
  hr: { email: 'hr@riverside.example', name: 'Helen Okafor', department: 'Administration' },
  finance: {
    email: 'finance@riverside.example',
    name: 'Farid Rahman',
    department: 'Administration',
  },
  budget: { email: 'budget@riverside.example', name: 'Beatriz Lima', department: 'Administration' },
  purchasing: {
    email: 'purchasing@riverside.example',
    name: 'Peter Novak',
    department: 'Administration',
  },
  storekeeper: {
    email: 'storekeeper@riverside.example',
    name: 'Samuel Mensah',
    department: 'Facilities',
  },
  manager: { email: 'manager@riverside.example', name: 'Mei Tanaka', department: 'Science' },
  employee: { email: 'employee@riverside.example', name: 'Elias Berg', department: 'Science' },
};
