import { memo, useMemo, type ReactElement } from 'react';
import { markerTypeChoices } from '../../helpers/markers/markerText';
import { useAppDispatch, useAppSelector } from '../../hooks/data/useAppState';
import { useMarkers, useOverdueCount } from '../../hooks/markers/useMarkers';
import { strings } from '../../i18n';
import {
  markerFilterCleared,
  markerTypeToggled,
  overdueToggled,
} from '../../reducers/markers';
import { Chip, ChipRow } from '../ui';

/** One chip for each type that the member has. Nothing while there are no markers. */
export const MarkerFilterChips = memo(function MarkerFilterChips({
  wrap,
}: {
  wrap?: boolean;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const { types, overdueOnly } = useAppSelector((state) => state.markers);
  const { items } = useMarkers();
  const overdue = useOverdueCount();
  const offered = useMemo(
    () => new Set([...types, ...items.map(({ type }) => type)]),
    [items, types],
  );
  if (items.length === 0) return null;

  const { filter } = strings.markers;
  return (
    <ChipRow label={filter.label} wrap={wrap}>
      <Chip
        label={strings.common.all}
        selected={types.length === 0 && !overdueOnly}
        onPress={() => dispatch(markerFilterCleared())}
      />
      {(overdue > 0 || overdueOnly) && (
        <Chip
          icon="clock-alert-outline"
          label={filter.overdue(overdue)}
          selected={overdueOnly}
          onPress={() => dispatch(overdueToggled())}
        />
      )}
      {markerTypeChoices
        .filter(({ value }) => offered.has(value))
        .map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={types.includes(value)}
            onPress={() => dispatch(markerTypeToggled(value))}
          />
        ))}
    </ChipRow>
  );
});
