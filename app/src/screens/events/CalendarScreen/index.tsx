import { formatDay } from '@hunting/core/dates';
import {
  eventCategories,
  eventsByDay,
  monthOf,
  type EventCategory,
} from '@hunting/core/events';
import { useMemo, useState, type ReactElement } from 'react';
import { eventsList } from '../../../api/resources/events';
import { EventCard } from '../../../components/events/EventCard';
import {
  Chips,
  List,
  SectionTitle,
  SkeletonCards,
  type Choice,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';
import { MonthCard } from './MonthCard';

type Filter = EventCategory | 'all';

const text = strings.events;

const filters: Choice<Filter>[] = [
  { value: 'all', label: strings.common.all },
  ...eventCategories.map((value) => ({ value, label: text.categories[value] })),
];

export function CalendarScreen({
  navigation,
}: ScreenProps<'Calendar'>): ReactElement {
  const { today, timeZone } = useFederation();
  const events = useCachedList(eventsList);
  const [filter, setFilter] = useState<Filter>('all');
  const [chosen, setChosen] = useState<{ month?: string; day?: string }>({});
  const month = chosen.month ?? monthOf(today);

  const byDay = useMemo(
    () =>
      eventsByDay(
        events.items.filter(
          ({ category }) => filter === 'all' || category === filter,
        ),
        month,
        timeZone,
      ),
    [events.items, filter, month, timeZone],
  );
  const [firstBusyDay = `${month}-01`] = byDay.keys();
  const day = chosen.day ?? (month === monthOf(today) ? today : firstBusyDay);

  return (
    <List
      source={events}
      toolbar={
        <Chips
          label={text.filter}
          options={filters}
          value={filter}
          onChange={setFilter}
        />
      }
      header={
        <>
          <MonthCard
            month={month}
            chosenDay={day}
            byDay={byDay}
            onMonth={(next) => setChosen({ month: next })}
            onDay={(next) => setChosen({ month, day: next })}
          />
          {byDay.size > 0 && (
            <SectionTitle title={formatDay(day, 'dddd D MMMM')} />
          )}
        </>
      }
      items={byDay.get(day)}
      renderItem={(event) => (
        <EventCard
          event={event}
          onPress={() => navigation.navigate('EventDetail', { id: event.id })}
        />
      )}
      skeleton={<SkeletonCards count={1} />}
      empty={{
        compact: true,
        illustration: 'calendar',
        ...(byDay.size === 0
          ? { title: text.emptyMonth }
          : { title: text.emptyDay, message: text.emptyDayMessage }),
      }}
    />
  );
}
