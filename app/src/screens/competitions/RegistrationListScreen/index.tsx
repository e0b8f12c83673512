import { competitionSchema, entrantSchema } from '@hunting/core/competitions';
import type { ReactElement } from 'react';
import { STAFF_COMPETITIONS } from '../../../api/resources/competitions';
import { CompetitionCard } from '../../../components/competitions/CompetitionCard';
import { StaffBadges } from '../../../components/competitions/CompetitionCard/badges';
import { ShareCsvButton } from '../../../components/files/ShareCsvButton';
import { Button, List, Stack } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useLiveRecord, usePagedList } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';
import { EntrantCard } from './EntrantCard';

export function RegistrationListScreen({
  navigation,
  route,
}: ScreenProps<'RegistrationList'>): ReactElement {
  const text = strings.competitions.staff;
  const { id } = route.params;
  const path = `${STAFF_COMPETITIONS}/${id}`;
  const { record: competition, refresh } = useLiveRecord({
    path,
    schema: competitionSchema,
  });
  const entrants = usePagedList({
    path: `${path}/registrations`,
    item: entrantSchema,
  });
  return (
    <List
      source={{
        ...entrants,
        refresh: () => Promise.all([entrants.refresh(), refresh()]),
      }}
      header={
        competition && (
          <Stack>
            <CompetitionCard competition={competition}>
              <StaffBadges competition={competition} />
            </CompetitionCard>
            <Button
              variant="secondary"
              icon="pencil-outline"
              label={text.edit}
              onPress={() => navigation.navigate('CompetitionEditor', { id })}
            />
            <ShareCsvButton
              path={`${path}/registrations.csv`}
              fileName={text.listFile(competition.title)}
            />
          </Stack>
        )
      }
      items={entrants.items}
      renderItem={(entrant) => <EntrantCard entrant={entrant} />}
      empty={{ compact: true, title: text.noRegistrations }}
    />
  );
}
