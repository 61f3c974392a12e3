export * from './activity';
export * from './departments';
export * from './invitations';
export * from './members';
export * from './orgs';
