import { triageItemSchema, type TriageFilter } from '@hunting/core/incidents';
import { useState, type ReactElement } from 'react';
import { ListBesideMap } from '../../../components/map/ListBesideMap';
import { TRIAGE_PATH } from '../../../api/resources/incidents';
import { refreshPaths } from '../../../api/storage/queryClient';
import {
  IconButton,
  List,
  Row,
  Screen,
  SearchBar,
  SkeletonCards,
  Stack,
  useSearch,
} from '../../../components/ui';
import { useAtDesk } from '../../../hooks/ui/useAtDesk';
import { usePagedList } from '../../../hooks/data/useLive';
import { usePull } from '../../../hooks/data/usePull';
import { strings } from '../../../i18n';
import { ExportSheet } from './ExportSheet';
import { FilterBar, FilterButton, NO_FILTERS, queryOf } from './Filters';
import { StatusChips } from './StatusChips';
import { TriageCard } from './TriageCard';
import { TriageMap } from './TriageMap';

const { triage } = strings.incidents;

const refreshListCountsAndMap = (): Promise<void> => refreshPaths(TRIAGE_PATH);

export function IncidentTriageScreen(): ReactElement {
  const atDesk = useAtDesk();
  const search = useSearch();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [mapChosen, setMapChosen] = useState(false);
  const query: TriageFilter = {
    ...queryOf(filters),
    reference: search.query || undefined,
  };
  const incidents = usePagedList({
    path: TRIAGE_PATH,
    query,
    item: triageItemSchema,
  });

  const pull = usePull(refreshListCountsAndMap);

  function clear(): void {
    setFilters(NO_FILTERS);
    search.bar.onChangeText('');
  }

  const list = (
    <List
      source={{ ...incidents, ...pull }}
      items={incidents.items}
      renderItem={(incident) => <TriageCard incident={incident} />}
      after={incidents.loadingMore && <SkeletonCards count={1} />}
      empty={
        Object.values(query).some(Boolean)
          ? {
              title: triage.noMatchTitle,
              message: triage.noMatchMessage,
              action: { label: triage.clearFilters, onPress: clear },
            }
          : { title: triage.emptyTitle, message: triage.emptyMessage }
      }
    />
  );
  const map = <TriageMap query={query} />;
  const searchBar = (
    <Stack grow>
      <SearchBar label={triage.findReference} {...search.bar} />
    </Stack>
  );
  const statuses = (
    <StatusChips
      query={query}
      onChange={(status) => setFilters({ ...filters, status })}
    />
  );

  if (atDesk) {
    return (
      <Screen
        wide
        scroll={false}
        toolbar={
          <>
            <FilterBar value={filters} onChange={setFilters} />
            <Row gap="md">
              {statuses}
              {searchBar}
            </Row>
          </>
        }
      >
        <ListBesideMap list={list} map={map} />
        <ExportSheet query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      toolbar={
        <>
          <Row>
            {searchBar}
            <FilterButton value={filters} onChange={setFilters} />
            <IconButton
              variant="tonal"
              icon={mapChosen ? 'format-list-bulleted' : 'map-outline'}
              label={mapChosen ? triage.showList : triage.showMap}
              onPress={() => setMapChosen(!mapChosen)}
            />
          </Row>
          {statuses}
        </>
      }
    >
      {mapChosen ? map : list}
      <ExportSheet query={query} />
    </Screen>
  );
}
