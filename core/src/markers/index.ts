export * from './exportFormats';
export * from './importing';
export * from './marker';
export * from './upkeep';
export * from './twins';
