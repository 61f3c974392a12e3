export { EditEmployeeScreen as default } from '@/features/people/EditEmployeeScreen';
