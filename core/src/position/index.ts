export * from './fix';
export * from './FixClock';
export * from './verdict';
