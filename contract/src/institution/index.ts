export * from './departments';
export * from './members';
export * from './orgs';
