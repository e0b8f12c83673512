export { ColumnPicker, FileCard } from './FileCard';
export { FileStep } from './FileStep';
export { ImportButton } from './ImportButton';
export { TickAllRow } from './TickAllRow';
export { useMapFile, type MapFile } from './useMapFile';
export { useTicks } from './useTicks';
export { FoldedFields } from './FoldedFields';
