import {
  type DrawnShape,
  NAME_SIZE,
  type PlacedName,
} from '@hunting/core/land';
import L from 'leaflet';
import {
  mapColors,
  type ShapeStyle,
  zoneStyles,
} from '../../../theme/mapColors';
import { toLeaflet, toPath } from './leafletFeatures.web';
import type { LandDrawing } from './types';

const PANE = 'land';
/** Between Leaflet's tiles and its other shapes. */
const PANE_LEVEL = '350';

export type ShownBatches = Map<number, L.Layer>;

function shapeLayers({ look, fill, outlines }: DrawnShape): L.Layer[] {
  const style: ShapeStyle = zoneStyles[look];
  const shared = { pane: PANE, interactive: false };
  const area = L.polygon(fill.map(toPath), {
    ...shared,
    stroke: false,
    fillColor: style.fill,
    fillOpacity: 1,
  });
  const lines = L.polyline(outlines.map(toPath), {
    ...shared,
    className: `outline-${look}`,
    color: style.stroke,
    weight: style.width,
    dashArray: style.dashes,
    lineCap: 'butt',
  });
  return fill.length > 0 ? [area, lines] : [lines];
}

export function addLandPane(map: L.Map): void {
  map.createPane(PANE).style.zIndex = PANE_LEVEL;
}

/** Touches only the batches that came or went. */
export function syncBatches(
  map: L.Map,
  shown: ShownBatches,
  batches: LandDrawing['batches'],
): void {
  for (const [key, layer] of shown) {
    if (batches.some((batch) => batch.key === key)) continue;
    layer.remove();
    shown.delete(key);
  }
  for (const { key, shapes } of batches)
    if (!shown.has(key))
      shown.set(key, L.layerGroup(shapes.flatMap(shapeLayers)).addTo(map));
}

export function nameLayer(placed: PlacedName): L.Layer {
  const plate = document.createElement('span');
  plate.textContent = placed.name;
  plate.ariaHidden = 'true';
  Object.assign(plate.style, {
    position: 'absolute',
    transform: 'translate(-50%, -50%)',
    display: '-webkit-box',
    webkitBoxOrient: 'vertical',
    webkitLineClamp: '2',
    overflow: 'hidden',
    boxSizing: 'border-box',
    width: 'max-content',
    maxWidth: `${NAME_SIZE.width}px`,
    padding: '0 4px',
    borderRadius: '4px',
    background: mapColors.plate,
    color: zoneStyles.neighbour.stroke,
    fontSize: '12px',
    fontWeight: '600',
    lineHeight: '15px',
    textAlign: 'center',
  });
  return L.marker(toLeaflet(placed), {
    icon: L.divIcon({
      html: plate,
      className: 'ground-name',
      iconSize: [0, 0],
    }),
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
}
