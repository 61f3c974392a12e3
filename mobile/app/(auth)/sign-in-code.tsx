export { CodeSignInScreen as default } from '@/features/identity/CodeSignInScreen';
