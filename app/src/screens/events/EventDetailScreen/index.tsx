import type { ReactElement } from 'react';
import { eventsList } from '../../../api/resources/events';
import { CategoryBadge } from '../../../components/events/EventCard';
import { eventTimes } from '../../../components/events/EventCard/eventLooks';
import {
  Button,
  Card,
  Fact,
  PlaceholderScreen,
  Screen,
  Text,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';

const text = strings.events;

export function EventDetailScreen({
  route,
  navigation,
}: ScreenProps<'EventDetail'>): ReactElement {
  const { timeZone } = useFederation();
  const events = useCachedList(eventsList);
  const event = events.items.find(({ id }) => id === route.params.id);
  if (!event) return <PlaceholderScreen source={events} />;

  const { competition_id } = event;
  return (
    <Screen source={events}>
      <Card gap="md">
        <CategoryBadge category={event.category} />
        <Text role="heading" variant="heading">
          {event.title}
        </Text>
        <Fact
          icon="clock-outline"
          label={text.when}
          value={eventTimes(event, timeZone)}
        />
        <Fact
          icon="map-marker-outline"
          label={text.place}
          value={event.place}
        />
      </Card>
      {event.description !== '' && (
        <Card>
          <Text selectable>{event.description}</Text>
        </Card>
      )}
      {competition_id !== null && !event.competition_is_draft && (
        <Button
          icon="trophy-outline"
          label={text.openCompetition}
          onPress={() =>
            navigation.navigate('CompetitionDetail', { id: competition_id })
          }
        />
      )}
    </Screen>
  );
}
