import {
  newsItemSchema,
  newsReadSchema,
  type NewsInput,
  type NewsItem,
} from '@hunting/core/news';
import { shrinkPhoto } from '../../../helpers/photos/photoPicker';
import { changeCached, defineList, saveRows } from '../../storage/cache';
import {
  isRefusal,
  request,
  requestDone,
  upload,
} from '../../transport/client';
import { deleteFromList, savingCall, type SaveTarget } from '../editableList';
import {
  readPreference,
  savePreference,
  type Preference,
} from '../../storage/preferences';
import { refreshPaths } from '../../storage/queryClient';

const PATH = '/news';

export const newsList = defineList({
  name: 'news',
  path: PATH,
  item: newsItemSchema,
  access: 'member',
});

export const newsReadList = defineList({
  name: 'news-reads',
  path: `${PATH}/reads`,
  item: newsReadSchema,
  access: 'member',
});

export const staffNewsList = defineList({
  name: 'staff-news',
  path: '/staff/news',
  item: newsItemSchema,
  access: 'staff',
});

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

async function keep(answer: Promise<NewsItem>): Promise<NewsItem> {
  const item = await answer;
  await saveRows(staffNewsList, [item]);
  void refreshPaths(PATH);
  return item;
}

export function saveNews(
  target: SaveTarget,
  body: NewsInput,
): Promise<NewsItem> {
  return keep(
    request({ ...savingCall(PATH, target), body, schema: newsItemSchema }),
  );
}

/** Null removes the image. */
export async function saveNewsImage(
  id: string,
  uri: string | null,
): Promise<NewsItem> {
  const call = { path: `${PATH}/${id}/image`, schema: newsItemSchema };
  if (uri === null) return keep(request({ ...call, method: 'DELETE' }));
  const file = {
    uri: await shrinkPhoto(uri),
    name: 'image.jpg',
    type: 'image/jpeg',
  };
  return keep(upload({ ...call, file }));
}

export async function deleteNews(id: string): Promise<void> {
  await deleteFromList({ ...staffNewsList, path: PATH }, id);
  void refreshPaths(PATH);
}
