export { AccountsScreen as default } from '@/features/books/AccountsScreen';
