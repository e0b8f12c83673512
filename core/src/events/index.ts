export * from './event';
export * from './month';
