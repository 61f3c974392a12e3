export { EditRequestScreen as default } from '@/features/purchases/RequestFormScreen';
