import { formatDay, formatInstant } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import { registrationLooks } from '../../../components/competitions/CompetitionCard/badges';
import {
  Card,
  Fact,
  MenuRow,
  Notice,
  PlaceholderScreen,
  Screen,
  Text,
  useSheet,
} from '../../../components/ui';
import { useFederation, useSession } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCompetitions } from '../../../hooks/competitions/useCompetitions';
import { strings } from '../../../i18n';
import { RegisterSheet } from './RegisterSheet';
import { RegistrationButton } from './RegistrationButton';

export function CompetitionDetailScreen({
  navigation,
  route,
}: ScreenProps<'CompetitionDetail'>): ReactElement {
  const text = strings.competitions;
  const { source, competitions, registrations } = useCompetitions();
  const { timeZone } = useFederation();
  const { profile } = useSession();
  const sheet = useSheet();
  const competition = competitions.find(({ id }) => id === route.params.id);

  if (!competition) return <PlaceholderScreen source={source} />;
  const registration = registrations.get(competition.id);
  const rulesId = competition.rules_document_id;
  return (
    <Screen
      source={source}
      footer={
        <RegistrationButton
          competition={competition}
          registration={registration}
          onRegister={sheet.open}
        />
      }
    >
      {registration && (
        <Notice
          {...registrationLooks[registration.status]}
          title={text.registrationStatuses[registration.status]}
          message={(registration.status === 'confirmed'
            ? text.confirmedIn
            : text.waitingIn)(registration.category)}
        />
      )}
      {registration?.status === 'waitlisted' &&
        !profile?.notify_competitions && <Notice message={text.notTold} />}
      <Card gap="md">
        <Text variant="heading" role="heading">
          {competition.title}
        </Text>
        <Fact
          icon="target"
          label={text.modality}
          value={competition.modality}
        />
        <Fact
          icon="calendar-blank-outline"
          label={text.date}
          value={formatDay(competition.date, 'dddd D MMMM YYYY')}
        />
        <Fact
          icon="map-marker-outline"
          label={text.venue}
          value={competition.venue}
        />
        <Fact
          icon="account-group-outline"
          label={text.capacity}
          value={text.places(competition.capacity)}
        />
        <Fact
          icon="account-plus-outline"
          label={text.placesLeftLabel}
          value={String(competition.places_left)}
        />
        <Fact
          icon="clock-outline"
          label={text.closesAt}
          value={formatInstant(timeZone, competition.registration_closes_at)}
        />
      </Card>
      {rulesId !== null && (
        <Card flush>
          <MenuRow
            icon="file-document-outline"
            label={text.rules}
            onPress={() =>
              navigation.navigate('DocumentViewer', { id: rulesId })
            }
          />
        </Card>
      )}
      <RegisterSheet
        sheet={sheet}
        competition={competition}
        registered={registration !== undefined}
      />
    </Screen>
  );
}
