import { newestFirst, type NewsItem } from '@hunting/core/news';
import { useMemo } from 'react';
import { newsList, newsReadList, UNSENT_READS } from '../../api/resources/news';
import { useCachedList, type CacheStatus } from '../data/useCached';
import { usePreference } from '../data/usePreference';

export interface NewsFeed extends CacheStatus {
  items: NewsItem[];
  unread: Set<string>;
}

export function useNews(): NewsFeed {
  const news = useCachedList(newsList);
  const reads = useCachedList(newsReadList);
  const [unsent, , unsentKnown] = usePreference(UNSENT_READS);
  const items = useMemo(() => newestFirst(news.items), [news.items]);
  const known = unsentKnown && reads.fetchedAt !== null;
  const unread = useMemo(() => {
    const ids = new Set(known ? items.map(({ id }) => id) : []);
    for (const { news_id } of reads.items) ids.delete(news_id);
    for (const id of unsent) ids.delete(id);
    return ids;
  }, [known, items, reads.items, unsent]);
  return { ...news, items, unread };
}

export function useUnreadNewsCount(): number {
  return useNews().unread.size;
}
