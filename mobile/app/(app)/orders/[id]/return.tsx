export { ReturnScreen as default } from '@/features/purchases/ConsignmentScreen';
