export { OrdersScreen as default } from '@/features/purchases/OrdersScreen';
