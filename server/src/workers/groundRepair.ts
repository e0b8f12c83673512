import { boundarySchema, type PolygonRings } from '@hunting/core/geometry';
import { makeSound } from '../features/grounds/import/repair';
import { measured, type MeasuredBoundary } from '../features/grounds/measured';
import { invalidInput } from '../errors/ApiError';
import { serveTask } from '../workerPool/serveTask';

serveTask((polygons: PolygonRings[]): MeasuredBoundary => {
  const sound = makeSound(polygons);
  if (typeof sound === 'string')
    throw invalidInput(`The boundary cannot be used. ${sound}`, 'boundary');
  // Mending adds a vertex at each crossing, which may pass the limit.
  const fault = boundarySchema.safeParse(sound.boundary).error?.issues[0];
  if (fault) throw invalidInput(fault.message, 'boundary');
  return measured(sound.boundary);
});
