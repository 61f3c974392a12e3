export { PayablesScreen as default } from '@/features/payables/PayablesScreen';
