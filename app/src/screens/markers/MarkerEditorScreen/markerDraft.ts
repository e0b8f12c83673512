import type { MarkerForm } from '@hunting/core/markers';

export interface MarkerDraft {
  id: string;
  /** The marker as it was when the editor opened. Null for a new one. */
  saved: MarkerForm | null;
  values: Partial<MarkerForm>;
}
