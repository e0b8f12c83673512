import {
  newsItemSchema,
  newsReadSchema,
  type NewsItem,
} from '@hunting/core/news';
import { shrinkPhoto } from '../../../helpers/photos/photoPicker';
import { strings } from '../../../i18n';
import { changeCached, defineList, defineStaffList } from '../../storage/cache';
import { isRefusal, requestDone } from '../../transport/client';
import type { StaffKind } from '../staffRecords';
import {
  readPreference,
  savePreference,
  type Preference,
} from '../../storage/preferences';

const PATH = '/news';

export const newsList = defineList({
  name: 'news',
  item: newsItemSchema,
  access: 'member',
});

export const newsReadList = defineList({
  name: 'news_reads',
  item: newsReadSchema,
  access: 'member',
  idOf: (read) => read.news_id,
});

export const staffNewsList = defineStaffList({
  name: 'staff-news',
  path: '/staff/news',
  item: newsItemSchema,
});

function refusePicture(): never {
  const { unreadable } = strings.staffRecords.picture;
  throw Object.assign(new Error(unreadable), { field: 'file' });
}

export const staffNews: StaffKind<NewsItem> = {
  path: PATH,
  record: newsItemSchema,
  list: staffNewsList,
  prepareFile: async ({ uri }) => ({
    uri: await shrinkPhoto(uri).catch(refusePicture),
    name: 'image.jpg',
    type: 'image/jpeg',
  }),
};

/** Items read on this phone, of which the server has not heard yet. */
export const UNSENT_READS: Preference<string[]> = {
  name: 'unsent-news-reads',
  initial: [],
  perAccount: true,
  unsent: true,
};

/** Stops at the first that does not get through. */
export async function sendNewsReads(accountId: string): Promise<void> {
  for (const id of await readPreference(UNSENT_READS, accountId)) {
    try {
      await requestDone({
        method: 'POST',
        path: `${PATH}/${id}/read`,
        accountId,
      });
      await changeCached(
        newsReadList,
        (reads = []) => [...reads, { news_id: id }],
        accountId,
      );
    } catch (failure) {
      if (!isRefusal(failure) || failure.status !== 404) throw failure;
    }
    await savePreference(
      UNSENT_READS,
      (ids) => ids.filter((other) => other !== id),
      accountId,
    );
  }
}
