export * from './boundaryIndex';
export * from './box';
export * from './coordinates';
export * from './edgeRuns';
export { isInside, isInsideRing } from './inside';
export * from './measure';
export * from './mercator';
export * from './shapes';
export * from './simplify';
