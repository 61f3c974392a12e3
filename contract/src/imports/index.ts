export * from './exports';
export * from './formats';
export * from './imports';
export * from './kinds';
export * from './sources';
