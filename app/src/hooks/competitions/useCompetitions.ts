import type { Competition, Registration } from '@hunting/core/competitions';
import { useMemo } from 'react';
import {
  competitionList,
  registrationList,
} from '../../api/resources/competitions';
import { useCachedList, type CacheStatus } from '../data/useCached';

interface Competitions {
  source: CacheStatus;
  competitions: Competition[];
  /** The member's own, by competition id. */
  registrations: Map<string, Registration>;
}

export function useCompetitions(): Competitions {
  const competitions = useCachedList(competitionList);
  const registrations = useCachedList(registrationList);
  return {
    source: {
      ...competitions,
      loading: competitions.loading || registrations.loading,
    },
    competitions: competitions.items,
    registrations: useMemo(
      () =>
        new Map(registrations.items.map((each) => [each.competition_id, each])),
      [registrations.items],
    ),
  };
}
