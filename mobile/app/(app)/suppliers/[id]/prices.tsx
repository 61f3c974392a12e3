export { PricesPaidScreen as default } from '@/features/suppliers/PricesPaid';
