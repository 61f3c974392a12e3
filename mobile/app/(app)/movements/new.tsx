export { MovementFormScreen as default } from '@/features/stock/MovementFormScreen';
