export { ReceiptScreen as default } from '@/features/purchases/ReceiptScreen';
