import { type Box, zoomOfBox } from '@hunting/core/geometry';
import type { Steps } from '@hunting/core/land';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  type CSSProperties,
  type ReactElement,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { inSteps } from '../../../helpers/inSteps';
import { mapColors } from '../../../theme/mapColors';
import {
  accuracyLayer,
  areaLayers,
  lineLayers,
  type ShownPins,
  syncPins,
  toLeaflet,
} from './leafletFeatures.web';
import { reportGestures } from './leafletGestures.web';
import {
  addLandPane,
  nameLayer,
  type ShownBatches,
  syncBatches,
} from './leafletLand.web';
import { tileLayer } from './leafletTiles.web';
import type { CanvasProps } from './types';
import { MAX_ZOOM, middleOfView, MIN_ZOOM } from './viewport';

const CONTAINER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: mapColors.blank,
};

function boxOfMap(map: L.Map): Box {
  const bounds = map.getBounds();
  return [
    bounds.getWest(),
    bounds.getSouth(),
    bounds.getEast(),
    bounds.getNorth(),
  ];
}

/** Small layers appear at once. Detailed ones take a turn each. */
function showLayers(
  map: L.Map | null,
  layers: L.Layer[],
): (() => void) | undefined {
  if (!map) return undefined;
  const group = L.layerGroup().addTo(map);
  function* adding(): Steps<void> {
    for (const layer of layers) {
      group.addLayer(layer);
      yield;
    }
  }
  const stop = new AbortController();
  void inSteps(adding(), stop.signal);
  return () => {
    stop.abort();
    group.remove();
  };
}

export function MapCanvas({
  ref,
  label,
  land,
  areas,
  lines,
  pins,
  accuracy,
  interactive,
  tiles,
  onReady,
  onMoved,
  onUserPan,
  onPress,
  onLongPress,
  onPinPress,
  onPinDragEnd,
}: CanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const leaflet = useRef<L.Map>(null);
  const shownPins = useRef<ShownPins>(new Map());
  const shownBatches = useRef<ShownBatches>(new Map());
  const [map, setMap] = useState<L.Map | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      show(box, animate) {
        const current = leaflet.current;
        const width = current?.getSize().x;
        if (!current || !width) return;
        const zoom = zoomOfBox(box, width);
        // Leaflet glides only while the zoom stays exactly as it is.
        const isSameZoom = Math.abs(zoom - current.getZoom()) < 0.01;
        current.setView(
          toLeaflet(middleOfView(box)),
          isSameZoom ? current.getZoom() : zoom,
          { animate },
        );
      },
    }),
    [],
  );

  useEffect(() => {
    const element = container.current as HTMLDivElement;
    const created = L.map(element, {
      center: [0, 0],
      zoom: MIN_ZOOM,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      // Leaflet drops a move that is asked for during a zoom animation.
      zoomAnimation: false,
      fadeAnimation: false,
      dragging: interactive,
      touchZoom: interactive,
      doubleClickZoom: interactive,
      scrollWheelZoom: interactive,
      keyboard: interactive,
    });
    leaflet.current = created;
    shownPins.current = new Map();
    shownBatches.current = new Map();
    addLandPane(created);
    reportGestures(created, { onPress, onLongPress, onUserPan });
    let isResizing = false;
    created.on('moveend', () => {
      if (!isResizing) onMoved(boxOfMap(created));
    });
    const observer = new ResizeObserver(() => {
      // A screen that another covers has no size, and keeps its view for its return.
      if (element.clientWidth === 0 || element.clientHeight === 0) return;
      isResizing = true;
      created.invalidateSize({ animate: false });
      isResizing = false;
      onReady({ width: element.clientWidth, height: element.clientHeight });
      setMap(created);
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      leaflet.current = null;
      setMap(null);
      // After the layers' own clean-up, which still needs the map.
      queueMicrotask(() => created.remove());
    };
  }, [interactive, onLongPress, onMoved, onPress, onReady, onUserPan]);

  useEffect(
    () => showLayers(map, tiles ? [tileLayer(tiles)] : []),
    [map, tiles],
  );
  // Leaflet projects every vertex at each move, so a new ground comes after the move that fits it.
  const shownAreas = useDeferredValue(areas);
  useEffect(
    () =>
      showLayers(map, [
        ...shownAreas.flatMap(areaLayers),
        ...lines.flatMap(lineLayers),
      ]),
    [map, shownAreas, lines],
  );
  useEffect(() => {
    if (map) syncBatches(map, shownBatches.current, land.batches);
  }, [map, land.batches]);
  useEffect(
    () => showLayers(map, land.names.map(nameLayer)),
    [map, land.names],
  );
  useEffect(
    () => showLayers(map, accuracy ? [accuracyLayer(accuracy)] : []),
    [map, accuracy],
  );
  useEffect(() => {
    if (map)
      syncPins(map, shownPins.current, pins, { onPinPress, onPinDragEnd });
  }, [map, pins, onPinPress, onPinDragEnd]);

  return (
    <div
      key={String(interactive)}
      ref={container}
      role="region"
      aria-label={label}
      style={CONTAINER}
    />
  );
}
