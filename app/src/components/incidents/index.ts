export { IncidentHeading } from './IncidentHeading';
export { IncidentState } from './IncidentState';
export { PlaceCard } from './PlaceCard';
export { Timeline } from './Timeline';
