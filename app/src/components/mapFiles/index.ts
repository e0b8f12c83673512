export { FileStep } from './FileStep';
export { ImportButton } from './ImportButton';
export { useMapFile, type MapFile } from './useMapFile';
export { useTicks } from './useTicks';
