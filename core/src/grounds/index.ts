export * from './browsing';
export * from './crossing';
export * from './ground';
export * from './preview';
export * from './register';
export * from './rings';
export * from './order';
export * from './twins';
