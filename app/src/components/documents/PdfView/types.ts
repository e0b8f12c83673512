import type { Query } from '@hunting/core/documents';
import type { Ref } from 'react';

export interface PdfViewHandle {
  goTo(page: number): void;
  zoomBy(factor: number): void;
  /** Marks a search's words on the pages. A phone's viewer cannot. */
  mark?(query: Query | null): void;
}

/** Keep every prop stable: a new one makes the phone's viewer load the file again. */
export interface PdfViewProps {
  ref: Ref<PdfViewHandle>;
  /** A file on the device. */
  uri: string;
  label: string;
  /** Read once. Use `goTo` afterwards. */
  firstPage(): number;
  onPageChange(page: number): void;
  onError(): void;
}

/** As a multiple of the size at which the page fits the width. */
export const ZOOM = { least: 1, most: 5 } as const;

export function clampZoom(zoom: number): number {
  return Math.min(ZOOM.most, Math.max(ZOOM.least, zoom));
}
