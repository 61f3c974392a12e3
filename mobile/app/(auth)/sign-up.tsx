export { SignUpScreen as default } from '@/features/identity/SignUpScreen';
