export { AttendanceScreen as default } from '@/features/people/AttendanceScreen';
