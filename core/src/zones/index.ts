export * from './geometry';
export * from './layers';
export * from './surroundings';
export * from './zone';
