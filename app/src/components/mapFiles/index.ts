export { ColumnPicker, FileCard } from './FileCard';
export { FilePrompt, FileStep } from './FileStep';
export { ImportButton } from './ImportButton';
export { PointFileCard } from './PointFileCard';
export { TickAllRow } from './TickAllRow';
export { useMapFile, type MapFile } from './useMapFile';
export { useTicks } from './useTicks';
export { FoldedFields } from './FoldedFields';
