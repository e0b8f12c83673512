import type { Settings } from '../../settings';
import type { Feature } from '../Feature';
import { basemapRoutes } from './routes';
import { type TileSource, tileSources } from './tileSource';

// Loaded only when used: SQLite and the demo's drawing cost a server with no map nothing.
async function openSource({
  BASEMAP_FILE,
  DATA_DIR,
  mode,
}: Settings): Promise<TileSource | undefined> {
  if (BASEMAP_FILE)
    return (await import('./mbtiles')).openMbtiles(BASEMAP_FILE);
  if (mode === 'demo')
    return (await import('../../demo/basemap')).openDemoBasemap(DATA_DIR);
  return undefined;
}

export const basemapFeature: Feature = {
  routes: basemapRoutes,
  async start(services) {
    const source = await openSource(services.settings);
    if (source) tileSources.set(services, source);
    return source?.close;
  },
};
