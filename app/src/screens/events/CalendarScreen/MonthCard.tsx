import { formatDay } from '@hunting/core/dates';
import {
  addMonths,
  eventCategories,
  monthOf,
  weeksOf,
  type CalendarEvent,
} from '@hunting/core/events';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { categoryLooks } from '../../../components/events/EventCard/eventLooks';
import { Card, IconButton, Text, Touchable } from '../../../components/ui';
import { useFederation } from '../../../context';
import { strings } from '../../../i18n';
import { styles } from './styles';

const text = strings.events;
/** Seven columns leave no room for more. */
const LARGEST_TEXT = 1.3;

interface DayProps {
  day: string;
  events?: CalendarEvent[];
  chosen: boolean;
  onPress: () => void;
}

function Day({ day, events = [], chosen, onPress }: DayProps): ReactElement {
  const { today } = useFederation();
  const categories = eventCategories.filter((category) =>
    events.some((event) => event.category === category),
  );
  return (
    <Touchable
      role="radio"
      aria-label={text.dayLabel(formatDay(day, 'dddd D MMMM'), events.length)}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.number,
          day === today && styles.todayRing,
          chosen && styles.chosen,
        ]}
      >
        <Text
          variant={events.length > 0 ? 'strong' : 'body'}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={chosen && styles.chosenText}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {categories.map((category) => (
          <View
            key={category}
            style={[
              styles.dot,
              { backgroundColor: categoryLooks[category].dot },
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

interface Props {
  month: string;
  chosenDay: string;
  byDay: Map<string, CalendarEvent[]>;
  onMonth: (month: string) => void;
  onDay: (day: string) => void;
}

export function MonthCard({
  month,
  chosenDay,
  byDay,
  onMonth,
  onDay,
}: Props): ReactElement {
  const thisMonth = monthOf(useFederation().today);
  const name = formatDay(`${month}-01`, 'MMMM YYYY');
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.monthName}
        >
          {name}
        </Text>
        {month !== thisMonth && (
          <IconButton
            icon="calendar-today"
            label={text.today}
            onPress={() => onMonth(thisMonth)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={text.previousMonth}
          onPress={() => onMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={text.nextMonth}
          onPress={() => onMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {text.weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={name}>
        {weeksOf(month).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              day === null ? (
                <View key={column} style={styles.cell} />
              ) : (
                <Day
                  key={column}
                  day={day}
                  events={byDay.get(day)}
                  chosen={day === chosenDay}
                  onPress={() => onDay(day)}
                />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
