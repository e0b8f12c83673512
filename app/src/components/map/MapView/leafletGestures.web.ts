import type L from 'leaflet';
import { fromLeaflet } from './leafletFeatures.web';
import type { CanvasProps } from './types';

const HOLD_MS = 550;

/** Leaflet knows a long touch and a right click as `contextmenu`; a held mouse button is added here. */
export function reportGestures(
  map: L.Map,
  {
    onPress,
    onLongPress,
    onUserPan,
  }: Pick<CanvasProps, 'onPress' | 'onLongPress' | 'onUserPan'>,
): void {
  let hold: ReturnType<typeof setTimeout> | undefined;
  let wasHeld = false;
  const release = (): void => clearTimeout(hold);

  map
    .on('mousedown', ({ latlng, originalEvent }) => {
      wasHeld = false;
      const isOnPin =
        (originalEvent.target as Element).closest('.leaflet-marker-icon') !==
        null;
      if (originalEvent.button !== 0 || isOnPin) return;
      hold = setTimeout(() => {
        wasHeld = true;
        onLongPress(fromLeaflet(latlng));
      }, HOLD_MS);
    })
    .on('mouseup mouseout dragstart zoomstart unload', release)
    .on('contextmenu', ({ latlng }) => {
      release();
      onLongPress(fromLeaflet(latlng));
    })
    .on('click', ({ latlng }) => {
      if (!wasHeld) onPress(fromLeaflet(latlng));
    })
    .on('dragstart', onUserPan);
}
