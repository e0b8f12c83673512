import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { contactsList } from '../../api/resources/contacts';
import { documentList } from '../../api/resources/documents';
import { groundRecord } from '../../api/resources/grounds';
import { groundChoice } from '../../api/resources/grounds/choice';
import { newsList, staffNewsList } from '../../api/resources/news';
import {
  offerList,
  offerUseList,
  passKeyRecord,
  sponsorList,
} from '../../api/resources/offers';
import {
  readCached,
  type CachedSource,
  type Identified,
} from '../../api/storage/cache';
import { refreshQuery } from '../../api/storage/cache/localCache';
import { eraseImagesExcept, keepImages } from '../../api/storage/images';
import { useSession } from '../../context';
import { bestEffort } from '../../helpers/bestEffort';
import { inTurn } from '../../helpers/inTurn';
import { useAppDispatch, useAppSelector } from '../../hooks/data/useAppState';
import { useCachedList } from '../../hooks/data/useCached';
import { usePreference } from '../../hooks/data/usePreference';
import { useWithUnsent } from '../../hooks/queue/useUnsent';
import { documentDownloads, libraryListed } from '../../reducers/documents';

/** Notices new versions of the documents that are on the phone. */
function useSavedDocuments(): void {
  const dispatch = useAppDispatch();
  const enabled = useAppSelector(
    ({ documents, downloads }) =>
      Object.keys(documents.copies).length +
        documentDownloads(downloads).length >
      0,
  );
  const { items, fetchedAt } = useCachedList(documentList, { enabled });
  useEffect(() => {
    if (fetchedAt !== null) dispatch(libraryListed(items));
  }, [dispatch, items, fetchedAt]);
}

/** Rejects, erasing nothing, if a list cannot be read. */
async function updateImages(accountId: string): Promise<void> {
  const rowsOf = async <Row,>(list: CachedSource<Row[]>): Promise<Row[]> =>
    (await readCached(list, accountId)) ?? [];
  const logos = (await rowsOf(offerList)).flatMap(
    ({ sponsor }) => sponsor.logo_path ?? [],
  );
  const news = [...(await rowsOf(newsList)), ...(await rowsOf(staffNewsList))];
  await eraseImagesExcept(accountId, [
    ...logos,
    ...(await rowsOf(sponsorList)).flatMap(({ logo_path }) => logo_path ?? []),
    ...news.flatMap(({ image_path }) => image_path ?? []),
  ]);
  await keepImages(accountId, [...new Set(logos)]);
}

/** Fetches the offers' logos, and erases the logos and news images that no list names. */
function useImages(): void {
  const { accountId } = useSession();
  const offers = useCachedList(offerList).fetchedAt;
  const news = useCachedList(newsList, { refreshes: false }).fetchedAt;
  useEffect(() => {
    if (accountId === null) return;
    void bestEffort(
      inTurn(`images/${accountId}`, () => updateImages(accountId)),
    );
  }, [accountId, offers, news]);
}

/**
 * Brings what the field needs onto the phone whenever there is signal, whichever screen is open:
 * the emergency number, the recent grounds, the offers with their pass, and the saved documents.
 */
export function Prefetcher(): null {
  const { accountId, can } = useSession();
  const [{ recentIds }] = usePreference(groundChoice);
  const unsentGrounds = useWithUnsent<Identified>('grounds', []).map(
    ({ id }) => id,
  );
  const sources: CachedSource<unknown>[] = [
    contactsList,
    offerUseList,
    passKeyRecord,
    ...recentIds.filter((id) => !unsentGrounds.includes(id)).map(groundRecord),
  ];
  useQueries({
    queries: sources
      .filter(({ access }) => can(access))
      .map((source) => refreshQuery(source, accountId)),
  });
  useSavedDocuments();
  useImages();
  return null;
}
