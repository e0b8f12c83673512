export * from './cover';
export * from './pack';
export * from './schemas';
export * from './tiles';
