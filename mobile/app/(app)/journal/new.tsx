export { EntryFormScreen as default } from '@/features/books/EntryFormScreen';
