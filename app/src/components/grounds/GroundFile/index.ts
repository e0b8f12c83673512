export { FileCard } from './FileCard';
export { describeNotes, GroundCard } from './GroundCard';
