export { IncidentHeading } from './IncidentHeading';
export { IncidentState, stateLabel } from './IncidentState';
export { PlaceCard } from './PlaceCard';
export { Timeline } from './Timeline';
