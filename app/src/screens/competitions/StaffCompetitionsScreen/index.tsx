import type { ReactElement } from 'react';
import { staffCompetitionList } from '../../../api/resources/competitions';
import { CompetitionCard } from '../../../components/competitions/CompetitionCard';
import { StaffBadges } from '../../../components/competitions/CompetitionCard/badges';
import { List } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useStaffList } from '../../../hooks/data/useFetched';
import { strings } from '../../../i18n';

export function StaffCompetitionsScreen({
  navigation,
}: ScreenProps<'StaffCompetitions'>): ReactElement {
  const text = strings.competitions.staff;
  const source = useStaffList(staffCompetitionList);
  return (
    <List
      source={source}
      items={source.items}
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
