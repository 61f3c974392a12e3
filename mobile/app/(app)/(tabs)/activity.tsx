export { ActivityScreen as default } from '@/features/institution/ActivityScreen';
