export * from './counts';
export { listKpis } from './kpis';
export { performanceRoutes } from './routes';
export { listScores } from './score-queries';
export { getTeamScores } from './team-scores';
