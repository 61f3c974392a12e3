export { EditOrderScreen as default } from '@/features/purchases/OrderFormScreen';
