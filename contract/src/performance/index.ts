export * from './kpis';
export * from './periods';
export * from './scores';
