import { useState } from 'react';
import type { Query } from '../api/client';
import { fetchExport } from '../api/incidents';
import { failureMessage, toast } from '../components/ui';
import { shareFile } from '../helpers/shareFile';
import { strings } from '../i18n';

export interface ExportRequest {
  path: string;
  query: Query;
  name: string;
  mimeType: string;
}

/** Fetches a file that the server makes, and hands it to the share sheet. */
export function useExport(): {
  exporting: boolean;
  start: (file: ExportRequest) => void;
} {
  const [exporting, setExporting] = useState(false);

  async function run({
    path,
    query,
    name,
    mimeType,
  }: ExportRequest): Promise<void> {
    setExporting(true);
    try {
      await shareFile({
        name,
        mimeType,
        content: await fetchExport(path, query, mimeType),
      });
    } catch (failure) {
      toast.error(
        strings.incidents.triage.exportFailed,
        failureMessage(failure),
      );
    }
    setExporting(false);
  }

  return { exporting, start: (file) => void run(file) };
}
