export { AttendanceSummaryScreen as default } from '@/features/people/AttendanceSummaryScreen';
