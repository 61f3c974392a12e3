import { kpisApi, scoresApi } from '@stewardry/contract/performance';
import { route, type Route } from '#platform';
import { createKpi, getKpi, listKpis, updateKpi } from './kpis';
import { saveScore, saveTeamScores } from './save-scores';
import { getScore, getTrends, listScores } from './score-queries';
import { getTeamScores } from './team-scores';

export const performanceRoutes: Route[] = [
  route(kpisApi.list, (ctx, { query }) => listKpis(ctx, query)),
  route(kpisApi.get, (ctx, { params }) => getKpi(ctx, params.id)),
  route(kpisApi.create, (ctx, { body }) => createKpi(ctx, body)),
  route(kpisApi.update, (ctx, { params, body }) => updateKpi(ctx, params.id, body)),

  route(scoresApi.list, (ctx, { query }) => listScores(ctx, query)),
  route(scoresApi.get, (ctx, { params }) => getScore(ctx, params.id)),
  route(scoresApi.save, (ctx, { body }) => saveScore(ctx, body)),
  route(scoresApi.team, (ctx, { params, query }) => getTeamScores(ctx, params.id, query)),
  route(scoresApi.saveTeam, (ctx, { params, body }) => saveTeamScores(ctx, params.id, body)),
  route(scoresApi.trends, (ctx, { params }) => getTrends(ctx, params.id)),
];
