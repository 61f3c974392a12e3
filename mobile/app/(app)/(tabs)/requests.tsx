export { RequestsScreen as default } from '@/features/purchases/RequestsScreen';
