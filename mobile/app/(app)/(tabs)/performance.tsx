export { PerformanceScreen as default } from '@/features/performance/PerformanceScreen';
