export { MembersScreen as default } from '@/features/institution/MembersScreen';
