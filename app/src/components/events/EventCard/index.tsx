import type { CalendarEvent, EventCategory } from '@hunting/core/events';
import type { ReactElement } from 'react';
import { useFederation } from '../../../context';
import { strings } from '../../../i18n';
import { Badge, Card, MetaLine, Text } from '../../ui';
import { categoryLooks, eventTimes } from './eventLooks';

export function CategoryBadge({
  category,
}: {
  category: EventCategory;
}): ReactElement {
  const { icon, tone } = categoryLooks[category];
  return (
    <Badge
      label={strings.events.categories[category]}
      icon={icon}
      tone={tone}
    />
  );
}

interface Props {
  event: CalendarEvent;
  onPress: () => void;
}

export function EventCard({ event, onPress }: Props): ReactElement {
  const { timeZone } = useFederation();
  return (
    <Card onPress={onPress}>
      <CategoryBadge category={event.category} />
      <Text variant="title">{event.title}</Text>
      <MetaLine icon="clock-outline" text={eventTimes(event, timeZone)} />
      <MetaLine icon="map-marker-outline" text={event.place} />
    </Card>
  );
}
