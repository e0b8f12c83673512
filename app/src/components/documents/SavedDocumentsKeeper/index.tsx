import { useEffect } from 'react';
import { textDamaged } from '../../../api/resources/documents/copies';
import { documentList } from '../../../api/resources/documents';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../hooks/data/useAppState';
import { useCachedList } from '../../../hooks/data/useCached';
import {
  damageSuspected,
  documentDownloads,
  libraryListed,
} from '../../../reducers/documents';

/** Notices new versions of saved documents, whichever screen is open. */
export function SavedDocumentsKeeper(): null {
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
  useEffect(
    () => textDamaged.listen((id) => dispatch(damageSuspected(id))),
    [dispatch],
  );
  return null;
}
