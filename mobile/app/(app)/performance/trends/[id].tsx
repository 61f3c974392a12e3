export { TrendsScreen as default } from '@/features/performance/TrendsScreen';
