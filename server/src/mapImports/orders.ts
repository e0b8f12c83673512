import type { ImportChoices } from '@hunting/core/grounds';
import { limits } from '@hunting/core/limits';

export const MAP_FILE = {
  maxBytes: limits.mapFileBytes,
  label: 'mapFile',
} as const;
export const WORKER_LIMITS = { seconds: 170, megabytes: 900 };

export interface FileOrder<Choices = ImportChoices> {
  path: string;
  choices: Choices;
  /** Where the worker writes the shapes. */
  outputPath: string;
}

export interface ImportProgress {
  done: number;
  total: number;
}
