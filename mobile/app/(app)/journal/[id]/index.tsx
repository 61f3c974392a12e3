export { JournalScreen as default } from '@/features/books/JournalScreen';
