export { EmployeesScreen as default } from '@/features/people/EmployeesScreen';
