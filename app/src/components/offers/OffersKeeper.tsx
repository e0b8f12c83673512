import { useEffect } from 'react';
import {
  offerList,
  offerUseList,
  passKeyRecord,
} from '../../api/resources/offers';
import { keepLogos } from '../../api/resources/offers/sponsorLogos';
import { useSession } from '../../context';
import { bestEffort } from '../../helpers/bestEffort';
import { useCachedList, useCachedRecord } from '../../hooks/data/useCached';

/** Keeps a member's offers, logos and pass key on the phone before they are first needed. */
export function OffersKeeper(): null {
  const { accountId } = useSession();
  const { items, fetchedAt } = useCachedList(offerList);
  useCachedList(offerUseList);
  useCachedRecord(passKeyRecord);

  useEffect(() => {
    if (accountId === null || fetchedAt === null) return;
    const logoPaths = items.flatMap(({ sponsor }) => sponsor.logo_path ?? []);
    void bestEffort(keepLogos(accountId, logoPaths));
  }, [accountId, items, fetchedAt]);
  return null;
}
