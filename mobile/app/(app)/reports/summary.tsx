export { BalanceSummaryScreen as default } from '@/features/books/BalanceSummaryScreen';
