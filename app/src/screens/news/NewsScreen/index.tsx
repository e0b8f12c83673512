import type { ReactElement } from 'react';
import { NewsCard } from '../../../components/news/NewsCard';
import { List } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useNews } from '../../../hooks/news/useNews';
import { strings } from '../../../i18n';

export function NewsScreen({ navigation }: ScreenProps<'News'>): ReactElement {
  const news = useNews();
  return (
    <List
      source={news}
      items={news.items}
      renderItem={(item) => (
        <NewsCard
          item={item}
          unread={news.unread.has(item.id)}
          onPress={() => navigation.navigate('NewsDetail', { id: item.id })}
        />
      )}
      empty={{ title: strings.news.empty, message: strings.news.emptyHint }}
    />
  );
}
