export { CountsScreen as default } from '@/features/stock/CountsScreen';
