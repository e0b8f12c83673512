import { formatInstant } from '@hunting/core/dates';
import { useEffect, type ReactElement } from 'react';
import { IMAGE_SHAPE } from '../../../components/news/NewsCard';
import { ServerImage } from '../../../components/photos/ServerImage';
import { Card, Placeholder, Screen, Stack, Text } from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import { useNews } from '../../../hooks/news/useNews';
import { newsOpened } from '../../../reducers/news';
import { styles } from './styles';

export function NewsDetailScreen({
  route,
}: ScreenProps<'NewsDetail'>): ReactElement {
  const { id } = route.params;
  const dispatch = useAppDispatch();
  const { timeZone } = useFederation();
  const news = useNews();
  const item = news.items.find((candidate) => candidate.id === id);
  const unread = news.unread.has(id);
  useEffect(() => {
    if (unread) dispatch(newsOpened(id));
  }, [dispatch, unread, id]);

  return (
    <Screen source={news}>
      {item ? (
        <Card flush>
          {item.image_path !== null && (
            <ServerImage path={item.image_path} style={IMAGE_SHAPE} />
          )}
          <Stack style={styles.article}>
            <Text role="heading" variant="heading">
              {item.title}
            </Text>
            <Text variant="caption">
              {formatInstant(timeZone, item.published_at)}
            </Text>
            <Text selectable>{item.body}</Text>
          </Stack>
        </Card>
      ) : (
        <Placeholder source={news} />
      )}
    </Screen>
  );
}
