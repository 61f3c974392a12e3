export { StatementScreen as default } from '@/features/payables/StatementScreen';
