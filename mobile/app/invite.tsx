export { InvitationScreen as default } from '@/features/institution/InvitationScreen';
