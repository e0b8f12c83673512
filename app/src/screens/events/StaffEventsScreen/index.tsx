import { startOfDayIn } from '@hunting/core/dates';
import { useMemo, type ReactElement } from 'react';
import { eventsList } from '../../../api/resources/events';
import { EventCard } from '../../../components/events/EventCard';
import { List } from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';

const text = strings.events.staff;

export function StaffEventsScreen({
  navigation,
}: ScreenProps<'StaffEvents'>): ReactElement {
  const { today, timeZone } = useFederation();
  const events = useCachedList(eventsList);
  const sections = useMemo(() => {
    const midnight = startOfDayIn(timeZone, today);
    const byStart = [...events.items].sort(
      (a, b) => Date.parse(a.starts_at) - Date.parse(b.starts_at),
    );
    return [
      {
        title: text.coming,
        items: byStart.filter(({ ends_at }) => Date.parse(ends_at) >= midnight),
      },
      {
        title: text.past,
        items: byStart
          .filter(({ ends_at }) => Date.parse(ends_at) < midnight)
          .reverse(),
      },
    ];
  }, [events.items, today, timeZone]);

  return (
    <List
      source={events}
      sections={sections}
      renderItem={(event) => (
        <EventCard
          event={event}
          onPress={() => navigation.navigate('EventEditor', { id: event.id })}
        />
      )}
      empty={{
        illustration: 'calendar',
        title: text.empty,
        message: text.emptyMessage,
      }}
      action={{
        label: text.add,
        onPress: () => navigation.navigate('EventEditor'),
      }}
    />
  );
}
