export { LeaveScreen as default } from '@/features/people/LeaveScreen';
