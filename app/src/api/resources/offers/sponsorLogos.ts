import type { FetchQueryOptions } from '@tanstack/react-query';
import {
  fileUri,
  listFiles,
  removeFile,
  writeFile,
} from '../../../helpers/storage/files';
import { accountFolder } from '../../../helpers/storage/storagePaths';
import { writeInTurn } from '../../storage/cache/localCache';
import { isRefusal } from '../../transport/client';
import { fetchFile } from '../../transport/fetchFile';
import { queryClient } from '../../storage/queryClient';

const folderOf = (accountId: string): string =>
  `${accountFolder(accountId)}/logos`;
const nameOf = (logoPath: string): string =>
  `${logoPath.slice(logoPath.lastIndexOf('/') + 1)}.png`;

async function storedLogo(
  accountId: string,
  logoPath: string,
): Promise<string | null> {
  const file = `${folderOf(accountId)}/${nameOf(logoPath)}`;
  const stored = await fileUri(file);
  if (stored) return stored;
  const bytes = await fetchFile(logoPath, {}, 'image/png');
  await writeInTurn(accountId, () => writeFile(file, bytes));
  return fileUri(file);
}

/** The address of the phone's own copy, which is fetched if there is none. */
export function logoQuery(
  accountId: string,
  logoPath: string,
): FetchQueryOptions<string | null> {
  return {
    queryKey: ['logo', accountId, logoPath],
    queryFn: () => storedLogo(accountId, logoPath),
  };
}

/** Fetches the logos that the phone lacks, one at a time, and drops all others. */
export async function keepLogos(
  accountId: string,
  logoPaths: string[],
): Promise<void> {
  const missing = new Map(logoPaths.map((path) => [nameOf(path), path]));
  for (const { name } of await listFiles(folderOf(accountId))) {
    const onScreen = queryClient.getQueryCache().find({
      queryKey: ['logo', accountId],
      exact: false,
      predicate: ({ queryKey }) => nameOf(String(queryKey[2])) === name,
    });
    if (!missing.delete(name) && !onScreen)
      await removeFile(`${folderOf(accountId)}/${name}`);
  }
  for (const path of missing.values()) {
    await queryClient
      .fetchQuery(logoQuery(accountId, path))
      .catch((failure: unknown) => {
        if (!isRefusal(failure)) throw failure;
      });
  }
}
