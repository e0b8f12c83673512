export { FileCard } from './FileCard';
export { FileStep } from './FileStep';
export { describeNotes, GroundCard } from './GroundCard';
export { type GroundFile, useGroundFile } from './useGroundFile';
export { useTicks } from './useTicks';
