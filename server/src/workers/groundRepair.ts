import { boundarySchema, type PolygonRings } from '@hunting/core/geometry';
import { makeSound } from '../features/grounds/import/repair';
import { measured, type MeasuredBoundary } from '../features/grounds/measured';
import { brokenRule, refusal } from '../errors/ApiError';
import { serveTask } from '../workerPool/serveTask';

serveTask((polygons: PolygonRings[]): MeasuredBoundary => {
  const sound = makeSound(polygons);
  if (typeof sound === 'string')
    throw refusal('invalid_input.boundary', { reason: sound }).at('boundary');
  // Repairing adds a vertex at each crossing, which may pass the limit.
  const fault = boundarySchema.safeParse(sound.boundary).error?.issues[0];
  if (fault) throw brokenRule(fault, 'boundary');
  return measured(sound.boundary);
});
