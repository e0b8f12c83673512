import { useEffect, type ReactElement } from 'react';
import { documentList } from '../../api/resources/documents';
import { groundChoice } from '../../api/resources/grounds/choice';
import { newsList, staffNewsList } from '../../api/resources/news';
import {
  offerList,
  passKeyRecord,
  sponsorList,
} from '../../api/resources/offers';
import { readCached, type CachedSource } from '../../api/storage/cache';
import { eraseImagesExcept, keepImages } from '../../api/storage/images';
import { useSession } from '../../context';
import { bestEffort } from '../../helpers/bestEffort';
import { inTurn } from '../../helpers/inTurn';
import { useAppDispatch, useAppSelector } from '../../hooks/data/useAppState';
import { useCachedList } from '../../hooks/data/useCached';
import { useSetting } from '../../hooks/data/useFetched';
import { usePreference } from '../../hooks/data/usePreference';
import { useGround } from '../../hooks/grounds/useGround';
import { useSurroundings } from '../../hooks/land/useSurroundings';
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
  const { accountId, can } = useSession();
  const offers = useCachedList(offerList).fetchedAt;
  const news = useCachedList(newsList).fetchedAt;
  const arePartial = can('member') && (offers === null || news === null);
  useEffect(() => {
    if (accountId === null || arePartial) return;
    void bestEffort(
      inTurn(`images/${accountId}`, () => updateImages(accountId)),
    );
  }, [accountId, arePartial, offers, news]);
}

function Boundary({ id }: { id: string }): null {
  useGround(id);
  return null;
}

/**
 * Fetches what the lists only name, whichever screen is open: the recent grounds' boundaries,
 * the chosen one's surroundings, the offers' logos and pass, and new versions of the saved documents.
 */
export function Prefetcher(): ReactElement[] {
  const [{ chosenId, recentIds }] = usePreference(groundChoice);
  useSurroundings(chosenId);
  useSetting(passKeyRecord);
  useSavedDocuments();
  useImages();
  return recentIds.map((id) => <Boundary key={id} id={id} />);
}
