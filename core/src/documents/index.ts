export * from './document';
export * from './library';
export * from './marking';
export * from './query';
export * from './rows';
export * from './snippets';
export * from './standing';
export * from './textFile';
