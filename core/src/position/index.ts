export * from './fix';
export * from './verdict';
