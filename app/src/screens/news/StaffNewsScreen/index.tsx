import { newestFirst } from '@hunting/core/news';
import { useMemo, type ReactElement } from 'react';
import { serverNow } from '../../../api/transport/serverClock';
import { staffNewsList } from '../../../api/resources/news';
import { NewsCard } from '../../../components/news/NewsCard';
import { List } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useStaffList } from '../../../hooks/data/useFetched';
import { strings } from '../../../i18n';

export function StaffNewsScreen({
  navigation,
}: ScreenProps<'StaffNews'>): ReactElement {
  const { empty, staff } = strings.news;
  const list = useStaffList(staffNewsList);
  const items = useMemo(() => newestFirst(list.items), [list.items]);
  return (
    <List
      source={list}
      items={items}
      renderItem={(item) => (
        <NewsCard
          item={item}
          scheduled={Date.parse(item.published_at) > serverNow()}
          onPress={() => navigation.navigate('NewsEditor', { id: item.id })}
        />
      )}
      empty={{ title: empty, message: staff.emptyHint }}
      action={{
        label: staff.add,
        onPress: () => navigation.navigate('NewsEditor'),
      }}
    />
  );
}
