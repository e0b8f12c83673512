export * from './competition';
export * from './registration';
