import { formatInstant } from '@hunting/core/dates';
import { useEffect, useState, type ReactElement } from 'react';
import { IMAGE_SHAPE } from '../../../components/news/NewsCard';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { ServerImage } from '../../../components/photos/ServerImage';
import {
  Card,
  Placeholder,
  Screen,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import { useNews } from '../../../hooks/news/useNews';
import { strings } from '../../../i18n';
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
  const [viewed, setViewed] = useState<number | null>(null);
  useEffect(() => {
    if (unread) dispatch(newsOpened(id));
  }, [dispatch, unread, id]);

  return (
    <Screen source={news}>
      {item ? (
        <Card flush>
          {item.image_path !== null && (
            <>
              <Touchable
                aria-label={strings.news.openImage}
                onPress={() => setViewed(0)}
              >
                <ServerImage path={item.image_path} style={IMAGE_SHAPE} />
              </Touchable>
              <PhotoViewer
                paths={[item.image_path]}
                index={viewed}
                onChange={setViewed}
              />
            </>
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
