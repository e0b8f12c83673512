import type { Tile } from '@hunting/core/basemap';
import L from 'leaflet';
import type { TileLayer } from './types';
import { MAX_ZOOM } from './viewport';

const LEVELS_SHRUNK = 2;

/** A missing tile is stood in for by a part of one from further out. */
async function paint(
  canvas: HTMLCanvasElement,
  [zoom, x, y]: Tile,
  { basemap, read }: TileLayer,
): Promise<void> {
  for (let up = 0; up <= zoom - basemap.min_zoom; up += 1) {
    const bytes = await read([zoom - up, x >> up, y >> up]);
    if (!bytes) continue;
    const image = await createImageBitmap(new Blob([bytes as BlobPart]));
    const share = 2 ** up;
    const side = image.width / share;
    canvas
      .getContext('2d')
      ?.drawImage(
        image,
        (x % share) * side,
        (y % share) * side,
        side,
        side,
        0,
        0,
        canvas.width,
        canvas.height,
      );
    image.close();
    canvas.dataset.painted = 'true';
    return;
  }
}

export function tileLayer(tiles: TileLayer): L.Layer {
  const { bounds, min_zoom, tile_size } = tiles.basemap;
  class SavedTiles extends L.GridLayer {
    // Leaflet would drop every tile at each jump of the view, and the map would blink.
    override getEvents(): Record<string, L.LeafletEventHandlerFn> {
      const { viewprereset: _dropAll, ...events } =
        L.GridLayer.prototype.getEvents?.call(this) ?? {};
      return events;
    }

    protected override createTile(
      { x, y, z }: L.Coords,
      done: L.DoneCallback,
    ): HTMLElement {
      const canvas = document.createElement('canvas');
      canvas.width = canvas.height = tile_size;
      // Hides the hairlines between tiles at zooms that are not whole.
      canvas.style.mixBlendMode = 'plus-lighter';
      paint(canvas, [z, x, y], tiles).then(
        () => done(undefined, canvas),
        (failure: Error) => done(failure, canvas),
      );
      return canvas;
    }
  }
  return new SavedTiles({
    bounds: L.latLngBounds([bounds[1], bounds[0]], [bounds[3], bounds[2]]),
    minNativeZoom: min_zoom,
    maxNativeZoom: tiles.maxZoom,
    minZoom: min_zoom - LEVELS_SHRUNK,
    maxZoom: MAX_ZOOM,
    updateWhenIdle: false,
  });
}
