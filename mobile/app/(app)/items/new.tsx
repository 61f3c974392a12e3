export { NewItemScreen as default } from '@/features/stock/ItemFormScreen';
