export * from './rules';
export * from './tickets';
