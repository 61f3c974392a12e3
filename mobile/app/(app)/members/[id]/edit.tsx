export { EditMemberScreen as default } from '@/features/institution/EditMemberScreen';
