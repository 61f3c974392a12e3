export { ItemsScreen as default } from '@/features/stock/ItemsScreen';
