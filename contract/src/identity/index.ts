export * from './profile';
export * from './sign-in';
