export { ReceiveScreen as default } from '@/features/purchases/ConsignmentScreen';
