export { AwayScreen as default } from '@/features/people/AwayScreen';
