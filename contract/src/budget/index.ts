export * from './affordability';
export * from './lines';
export * from './rules';
