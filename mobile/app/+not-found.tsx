export { MissingPageScreen as default } from '@/features/home/MissingPageScreen';
