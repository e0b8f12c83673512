import type { ImportChoices } from '@hunting/core/grounds';
import { limits } from '@hunting/core/limits';

export const MAP_FILE = {
  maxBytes: limits.mapFileBytes,
  label: 'mapFile',
} as const;
export const WORKER_LIMITS = { seconds: 170, megabytes: 900 };

interface GroundFileOrder {
  path: string;
  choices: ImportChoices;
}

export interface PreviewOrder extends GroundFileOrder {
  answerPath: string;
}

export interface RegisterOrder extends GroundFileOrder {
  rowsPath: string;
}

export interface RegisterProgress {
  done: number;
  total: number;
}
