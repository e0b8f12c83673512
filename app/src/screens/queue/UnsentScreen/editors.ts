import type { AppNavigation } from '../../../helpers/ui/navigation';
import type { RecordKind } from '../../../reducers/uploads/types';

type OpenEditor = (navigation: AppNavigation, id: string) => void;

export const editors: Record<RecordKind, OpenEditor> = {
  markers: (navigation, id) => navigation.navigate('MarkerEditor', { id }),
  grounds: (navigation, id) => navigation.navigate('GroundEditor', { id }),
  incidents: (navigation, id) => navigation.navigate('IncidentEdit', { id }),
  zones: (navigation, id) => navigation.navigate('ZoneEditor', { id }),
};
