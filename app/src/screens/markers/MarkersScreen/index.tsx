import { useMemo, useState, type ReactElement } from 'react';
import { MarkerFilterChips } from '../../../components/markers/MarkerFilterChips';
import { MarkerSheet } from '../../../components/markers/MarkerSheet';
import {
  Button,
  List,
  Row,
  SearchBar,
  Stack,
  Text,
  useHeaderButton,
  useSearch,
  useSheet,
  type EmptyStateProps,
} from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import { useMatches } from '../../../hooks/data/useMatches';
import {
  useFilteredMarkers,
  useMarkers,
} from '../../../hooks/markers/useMarkers';
import { strings } from '../../../i18n';
import { markerFilterCleared } from '../../../reducers/markers';
import { FilesSheet } from './FilesSheet';
import { MarkerCard } from './MarkerCard';
import { SelectionBar } from './SelectionBar';
import { useNearestFirst } from './useNearestFirst';
import { useSelection } from './useSelection';
import { useWaitingDeletes, WaitingDeletes } from './WaitingDeletes';

export function MarkersScreen({
  navigation,
}: ScreenProps<'Markers'>): ReactElement {
  const { list: text, importing, several } = strings.markers;
  const dispatch = useAppDispatch();
  const source = useMarkers();
  const search = useSearch();
  const found = useMatches(source.items, search.query, 'name', 'notes');
  const { sorted, origin } = useNearestFirst(useFilteredMarkers(found));
  const [openId, setOpenId] = useState<string | null>(null);
  const selection = useSelection(sorted);
  const { ids } = selection;
  const waitingDeletes = useWaitingDeletes();
  const extraData = useMemo(() => [origin, ids], [origin, ids]);

  const files = useSheet();
  useHeaderButton(
    ids
      ? { icon: 'close', label: several.end, onPress: selection.end }
      : {
          icon: 'dots-vertical',
          label: text.files,
          onPress: files.open,
        },
  );

  const hasAny = source.items.length > 0;
  const empty: EmptyStateProps = hasAny
    ? {
        title: text.noMatchTitle,
        illustration: 'search',
        action: {
          label: text.showAll,
          onPress: () => {
            search.bar.onChangeText('');
            dispatch(markerFilterCleared());
          },
        },
      }
    : {
        title: text.emptyTitle,
        illustration: 'map',
        message: text.emptyMessage,
        action: {
          variant: 'secondary',
          label: importing.title,
          onPress: () => navigation.navigate('MarkerImport'),
        },
      };

  return (
    <>
      <List
        source={source}
        items={sorted}
        extraData={extraData}
        renderItem={(marker) => (
          <MarkerCard
            marker={marker}
            origin={origin}
            ticked={ids?.has(marker.id)}
            onPress={ids ? selection.toggle : setOpenId}
          />
        )}
        toolbar={
          hasAny && (
            <>
              <SearchBar label={text.search} {...search.bar} />
              <MarkerFilterChips />
            </>
          )
        }
        header={
          sorted.length > 0 &&
          !ids && (
            <Row>
              <Stack grow>
                <Text variant="caption">
                  {(origin ? text.nearestFirst : text.newestFirst)(
                    sorted.length,
                  )}
                </Text>
              </Stack>
              <Button
                variant="text"
                icon="checkbox-multiple-marked-outline"
                label={several.start}
                onPress={() => selection.select([])}
              />
            </Row>
          )
        }
        empty={empty}
        footer={
          ids ? (
            <SelectionBar selection={selection} listed={sorted} />
          ) : (
            waitingDeletes.length > 1 && <WaitingDeletes ids={waitingDeletes} />
          )
        }
        action={
          ids
            ? undefined
            : {
                label: text.add,
                onPress: () => navigation.navigate('MarkerEditor'),
              }
        }
      />
      <MarkerSheet
        markerId={openId}
        onClose={() => setOpenId(null)}
        offersMap
      />
      <FilesSheet
        sheet={files}
        markers={sorted}
        isWhole={source.fetchedAt !== null}
      />
    </>
  );
}
