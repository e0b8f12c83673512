import type { Basemap } from '@hunting/core/basemap';
import { useQuery } from '@tanstack/react-query';
import { fetchOverview, type Overview } from '../../../api/resources/basemap';
import { useAppSelector } from '../../../hooks/data/useAppState';

/** The federation's whole region from afar. Nothing is asked without a basemap. */
export function useOverview(basemap: Basemap | null | undefined): {
  overview: Overview | undefined;
  isLoading: boolean;
} {
  const isConnected = useAppSelector(({ device }) => device.connected);
  const { data, isFetching } = useQuery({
    queryKey: ['basemap-overview', basemap?.version],
    queryFn: () => fetchOverview(basemap as Basemap),
    enabled: Boolean(basemap) && isConnected,
    staleTime: Infinity,
    structuralSharing: false,
  });
  return { overview: data, isLoading: isFetching };
}
