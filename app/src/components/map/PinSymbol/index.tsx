import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { PinBadge, PlaceSymbol } from '../../../constants/mapPins';
import { placeLayers } from './drawing';

interface Props {
  symbol: PlaceSymbol;
  badge?: PinBadge;
  size?: number;
}

/** A pin's symbol for lists and forms. It is decoration: name the type in text beside it. */
export const PinSymbol = memo(function PinSymbol({
  symbol,
  badge,
  size = 44,
}: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 1 48 48" aria-hidden>
      {placeLayers(symbol, badge, 'plain').map(
        ({ d, fill = 'none', stroke, width, transform }, index) => (
          <Path
            key={index}
            d={d}
            fill={fill}
            fillRule="evenodd"
            stroke={stroke}
            strokeWidth={width}
            strokeLinejoin="round"
            strokeLinecap="round"
            transform={transform}
          />
        ),
      )}
    </Svg>
  );
});
