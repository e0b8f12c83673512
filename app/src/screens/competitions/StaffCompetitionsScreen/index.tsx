import { competitionSchema } from '@hunting/core/competitions';
import type { ReactElement } from 'react';
import { STAFF_COMPETITIONS } from '../../../api/resources/competitions';
import { CompetitionCard } from '../../../components/competitions/CompetitionCard';
import { StaffBadges } from '../../../components/competitions/CompetitionCard/badges';
import { List } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { usePagedList } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';

export function StaffCompetitionsScreen({
  navigation,
}: ScreenProps<'StaffCompetitions'>): ReactElement {
  const text = strings.competitions.staff;
  const source = usePagedList({
    path: STAFF_COMPETITIONS,
    item: competitionSchema,
  });
  return (
    <List
      source={source}
      items={source.items}
      onEndReached={source.loadMore}
      renderItem={(competition) => (
        <CompetitionCard
          competition={competition}
          onPress={() =>
            navigation.navigate('RegistrationList', { id: competition.id })
          }
        >
          <StaffBadges competition={competition} />
        </CompetitionCard>
      )}
      empty={{
        illustration: 'calendar',
        title: text.none,
        message: text.noneHint,
      }}
      action={{
        label: text.create,
        onPress: () => navigation.navigate('CompetitionEditor'),
      }}
    />
  );
}
