export { EditItemScreen as default } from '@/features/stock/ItemFormScreen';
