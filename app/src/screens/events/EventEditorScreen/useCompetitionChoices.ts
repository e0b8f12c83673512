import { competitionSchema } from '@hunting/core/competitions';
import { formatDay } from '@hunting/core/dates';
import { defineList } from '../../../api/storage/cache';
import type { Choice } from '../../../components/ui';
import { useCachedList } from '../../../hooks/data/useCached';

const linkable = defineList({
  name: 'linkable-competitions',
  path: '/staff/competitions',
  item: competitionSchema.pick({ id: true, title: true, date: true }),
  access: 'staff',
});

export function useCompetitionChoices(): Choice[] {
  return useCachedList(linkable).items.map(({ id, title, date }) => ({
    value: id,
    label: `${title}, ${formatDay(date)}`,
  }));
}
