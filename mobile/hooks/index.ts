export * from './useCameraDenied';
export * from './useDebounced';
export * from './useFormat';
export * from './useIsDesk';
export * from './useMinute';
export * from './useOrg';
export * from './useSay';
export * from './useWidth';
