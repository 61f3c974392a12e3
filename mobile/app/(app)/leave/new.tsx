export { NewLeaveScreen as default } from '@/features/people/NewLeaveScreen';
