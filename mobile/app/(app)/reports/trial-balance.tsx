export { TrialBalanceScreen as default } from '@/features/books/TrialBalanceScreen';
