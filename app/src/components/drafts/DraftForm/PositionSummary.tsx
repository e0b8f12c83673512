import { formatCoordinates } from '@hunting/core/geometry';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { PlacedValues } from '../../../api/resources/placedEdit';
import { coordinateFormatPreference } from '../../../constants/mapPreferences';
import { wayTo } from '../../../helpers/map/wayTo';
import { usePreference } from '../../../hooks/data/usePreference';
import { useLocation } from '../../../hooks/position/useLocation';
import { strings } from '../../../i18n';
import { Text } from '../../ui';

/** Stands above the form's button, since a small screen may have the map out of sight. */
export function PositionSummary({
  control,
}: {
  control: Control<PlacedValues>;
}): ReactElement {
  const text = strings.map.picker.summary;
  const position = useWatch({ control, name: 'position' });
  const { fix } = useLocation();
  const [format] = usePreference(coordinateFormatPreference);

  function summary(): string {
    if (!position) return text.none;
    if (!fix) return text.at(formatCoordinates(position, format));
    const way = wayTo(position, fix);
    return way === null ? text.here : text.away(way);
  }

  return (
    <Text
      variant="label"
      tone={position ? undefined : 'warning'}
      centered
      maxFontSizeMultiplier={1.5}
    >
      {summary()}
    </Text>
  );
}
