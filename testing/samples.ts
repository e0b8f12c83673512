import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { projectRoot } from './standIn';

/** Real files from other projects. They are not in the repository, so their tests may be skipped. */
export const samplesFolder =
  process.env.SAMPLES_DIR ?? join(projectRoot(), '../shared/samples');
export const hasSamples = existsSync(samplesFolder);
