import type { ImportChoices } from '@hunting/core/grounds';
import { limits } from '@hunting/core/limits';

export const MAP_FILE = { maxBytes: limits.mapFileBytes, label: 'A map file' };
export const WORKER_LIMITS = { seconds: 170, megabytes: 900 };

export interface GroundFileOrder {
  path: string;
  choices: ImportChoices;
}

export interface RegisterOrder extends GroundFileOrder {
  rowsPath: string;
}

export interface RegisterProgress {
  done: number;
  total: number;
}
