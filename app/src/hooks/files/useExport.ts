import type { Query } from '../../api/transport/client';
import { fetchFile } from '../../api/transport/fetchFile';
import { useFederation } from '../../context';
import { shareFile } from '../../helpers/files/shareFile';
import { strings } from '../../i18n';
import { useAction, type Action } from '../data/useAction';

const DEADLINE_MS = 60_000;

const mimeTypes = {
  csv: 'text/csv',
  geojson: 'application/geo+json',
  pdf: 'application/pdf',
};

interface ExportRequest {
  format: keyof typeof mimeTypes;
  path: string;
  query?: Query;
  name: string;
}

/** Fetches a file that the server makes, and hands it to the share sheet. */
export function useExport(): Action<[ExportRequest]> {
  const csvFormat = useFederation().federation?.csv_format;
  return useAction(
    strings.common.notExported,
    async ({ format, path, query, name }: ExportRequest) => {
      const mimeType = mimeTypes[format];
      const content = await fetchFile(
        {
          path,
          query: { ...query, ...(format === 'csv' && csvFormat) },
          deadlineMs: DEADLINE_MS,
        },
        mimeType,
      );
      await shareFile({ name, mimeType, content });
    },
  );
}
