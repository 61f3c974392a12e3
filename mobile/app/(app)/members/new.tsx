export { InviteMemberScreen as default } from '@/features/institution/InviteMemberScreen';
