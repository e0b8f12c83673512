import { competitionSchema, entrantSchema } from '@hunting/core/competitions';
import type { ReactElement } from 'react';
import { STAFF_COMPETITIONS } from '../../../api/resources/competitions';
import { CompetitionCard } from '../../../components/competitions/CompetitionCard';
import {
  RegistrationBadge,
  StaffBadges,
} from '../../../components/competitions/CompetitionCard/badges';
import { ShareCsvButton } from '../../../components/files/ShareCsvButton';
import { Button, Card, List, Row, Stack, Text } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useLiveRecord, usePagedList } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';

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
      onEndReached={entrants.loadMore}
      renderItem={(entrant) => (
        <Card>
          <Row wrap justify="space-between">
            <Text variant="strong">
              {entrant.full_name ?? text.deletedAccount}
            </Text>
            <RegistrationBadge status={entrant.status} />
          </Row>
          <Text variant="caption">
            {[entrant.licence_number, entrant.category]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Card>
      )}
      empty={{ compact: true, title: text.noRegistrations }}
    />
  );
}
