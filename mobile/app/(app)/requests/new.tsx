export { NewRequestScreen as default } from '@/features/purchases/RequestFormScreen';
