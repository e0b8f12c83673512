import type { ImportChoices } from '@hunting/core/grounds';
import { limits } from '@hunting/core/limits';

export const MAP_FILE = {
  maxBytes: limits.mapFileBytes,
  label: 'mapFile',
} as const;
export const WORKER_LIMITS = { seconds: 170, megabytes: 900 };

export interface GroundFileOrder {
  path: string;
  choices: ImportChoices;
  /** Where the worker writes the grounds. */
  outputPath: string;
}

export interface RegisterProgress {
  done: number;
  total: number;
}
