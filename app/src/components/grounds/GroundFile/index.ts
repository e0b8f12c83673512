export { GroundFileCard } from './GroundFileCard';
export { describeNotes, GroundCard } from './GroundCard';
