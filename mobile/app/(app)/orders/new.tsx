export { NewOrderScreen as default } from '@/features/purchases/OrderFormScreen';
