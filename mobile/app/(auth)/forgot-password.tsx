export { ResetPasswordScreen as default } from '@/features/identity/ResetPasswordScreen';
