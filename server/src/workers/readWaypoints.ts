import { readFile } from 'node:fs/promises';
import { readWaypoints } from '../features/markers/readWaypoints';
import { MapFileError } from '../mapFiles';
import { serveTask } from '../workerPool/serveTask';

serveTask(async (path: string) =>
  readWaypoints(await readFile(path)).catch((error: unknown) => {
    // The reader asks for an EPSG code, which only the import of grounds has a field for.
    if (
      error instanceof MapFileError &&
      error.code.startsWith('coordinate_system')
    ) {
      throw new MapFileError(
        'coordinate_system_unusable',
        "The file's coordinate system is missing or unknown. Export it again in WGS84 degrees, or as GPX or KML.",
      );
    }
    throw error;
  }),
);
