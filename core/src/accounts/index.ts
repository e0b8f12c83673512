export * from './membership';
export * from './profile';
export * from './signIn';
export * from './verification';
