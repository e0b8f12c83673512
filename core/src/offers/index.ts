export * from './browsing';
export * from './offer';
export * from './pass';
export * from './sponsor';
export * from './uses';
export * from './validity';
