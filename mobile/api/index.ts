export * from './actions';
export * from './client';
export * from './failures';
export * from './queries';
