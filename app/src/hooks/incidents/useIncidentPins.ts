import { useMemo } from 'react';
import { incidentSymbol, type MapPin } from '../../constants/mapPins';
import { stateLabel } from '../../helpers/incidents/stateLabel';
import { strings } from '../../i18n';
import { useOwnIncidents } from './useOwnIncidents';

/** The member's own reports. A pin's id is its incident's. */
export function useIncidentPins(): MapPin[] {
  const { items } = useOwnIncidents();
  return useMemo(
    () =>
      items.map((incident) => ({
        id: incident.id,
        lat: incident.lat,
        lon: incident.lon,
        label: strings.incidents.pin(
          strings.shared.incidentCategory[incident.category],
          stateLabel(incident),
        ),
        symbol: incidentSymbol(incident.category),
        badge: incident.unsent ? 'unsent' : undefined,
      })),
    [items],
  );
}
