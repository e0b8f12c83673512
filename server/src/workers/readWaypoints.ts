import { readFile } from 'node:fs/promises';
import {
  readWaypoints,
  type WaypointOrder,
} from '../features/markers/readWaypoints';
import { serveTask } from '../workerPool/serveTask';

serveTask(async ({ path, choices, near }: WaypointOrder) =>
  readWaypoints(await readFile(path), choices, near),
);
