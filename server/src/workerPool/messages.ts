import type { ErrorBody } from '@hunting/core/api';

export interface TaskOrder {
  input: unknown;
  megabytes: number;
}

export type TaskMessage =
  | { kind: 'progress'; progress: unknown }
  | { kind: 'done'; output: unknown; isReusable: boolean }
  | { kind: 'refused'; status: number; body: ErrorBody }
  | { kind: 'failed'; error: unknown };
