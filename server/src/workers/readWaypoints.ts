import { readFile } from 'node:fs/promises';
import { ApiError, refusal } from '../errors/ApiError';
import { readWaypoints } from '../features/markers/readWaypoints';
import { serveTask } from '../workerPool/serveTask';

serveTask(async (path: string) =>
  readWaypoints(await readFile(path)).catch((error: unknown) => {
    // The reader asks for an EPSG code, which only the import of grounds has a field for.
    if (
      error instanceof ApiError &&
      error.code.startsWith('coordinate_system')
    ) {
      throw refusal('coordinate_system_unusable.waypoints');
    }
    throw error;
  }),
);
