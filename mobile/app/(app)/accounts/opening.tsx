export { OpeningBalancesScreen as default } from '@/features/books/OpeningBalancesScreen';
