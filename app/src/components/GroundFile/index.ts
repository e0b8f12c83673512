export { ColumnPickers } from './ColumnPickers';
export { FileStep } from './FileStep';
export { describeNotes, GroundCard } from './GroundCard';
export { SkippedRow } from './SkippedRow';
export { type GroundFile, useGroundFile } from './useGroundFile';
export { useTicks } from './useTicks';
