export { UsedItemsScreen as default } from '@/features/stock/UsedItemsScreen';
