export * from './competition';
export * from './registration';
export * from './standing';
