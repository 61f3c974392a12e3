export * from './labels';
export * from './scan';
