import type { Query } from '../../api/transport/client';
import { fetchFile } from '../../api/transport/fetchFile';
import { shareFile } from '../../helpers/files/shareFile';
import { strings } from '../../i18n';
import { useAction, type Action } from '../data/useAction';

interface ExportRequest {
  path: string;
  query: Query;
  name: string;
  mimeType: string;
}

/** Fetches a file that the server makes, and hands it to the share sheet. */
export function useExport(): Action<[ExportRequest]> {
  return useAction(
    strings.incidents.triage.exportFailed,
    async ({ path, query, name, mimeType }: ExportRequest) =>
      shareFile({
        name,
        mimeType,
        content: await fetchFile(path, query, mimeType),
      }),
  );
}
