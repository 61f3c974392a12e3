export { UnpostedReceiptsScreen as default } from '@/features/purchases/UnpostedReceiptsScreen';
