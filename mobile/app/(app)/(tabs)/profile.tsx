export { ProfileScreen as default } from '@/features/identity/ProfileScreen';
