export { TeamScoresScreen as default } from '@/features/performance/TeamScoresScreen';
