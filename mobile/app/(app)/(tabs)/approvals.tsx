export { ApprovalsScreen as default } from '@/features/home/ApprovalsScreen';
