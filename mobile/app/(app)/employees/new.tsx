export { NewEmployeeScreen as default } from '@/features/people/NewEmployeeScreen';
