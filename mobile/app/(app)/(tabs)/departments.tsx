export { DepartmentsScreen as default } from '@/features/institution/DepartmentsScreen';
