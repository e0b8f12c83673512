import { isPast, registrationWindow } from '@hunting/core/competitions';
import { useMemo, type ReactElement } from 'react';
import { CompetitionCard } from '../../../components/competitions/CompetitionCard';
import {
  AvailabilityBadge,
  RegistrationBadge,
} from '../../../components/competitions/CompetitionCard/badges';
import { List, TopTabs } from '../../../components/ui';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useClock } from '../../../hooks/competitions/useClock';
import { useCompetitions } from '../../../hooks/competitions/useCompetitions';
import { strings } from '../../../i18n';

const TABS = ['open', 'mine', 'past'] as const;

const WINDOW_ORDER = ['open', 'not_yet_open', 'closed'] as const;

function CompetitionsTab({
  tab,
}: {
  tab: (typeof TABS)[number];
}): ReactElement {
  const navigation = useAppNavigation();
  const { source, competitions, registrations } = useCompetitions();
  const clock = useClock();

  const items = useMemo(() => {
    const { today } = clock;
    const coming = competitions.filter((each) => !isPast(each, today));
    const past = competitions.filter((each) => isPast(each, today)).reverse();
    if (tab === 'mine')
      return [...coming, ...past].filter(({ id }) => registrations.has(id));
    if (tab === 'past') return past;
    return WINDOW_ORDER.flatMap((window) =>
      coming.filter((each) => registrationWindow(each, clock) === window),
    );
  }, [competitions, registrations, tab, clock]);

  return (
    <List
      source={source}
      items={items}
      renderItem={(competition) => {
        const registration = registrations.get(competition.id);
        return (
          <CompetitionCard
            competition={competition}
            onPress={() =>
              navigation.navigate('CompetitionDetail', { id: competition.id })
            }
          >
            {registration ? (
              <RegistrationBadge status={registration.status} />
            ) : (
              tab === 'open' && <AvailabilityBadge competition={competition} />
            )}
          </CompetitionCard>
        );
      }}
      empty={{ illustration: 'calendar', ...strings.competitions.none[tab] }}
    />
  );
}

export function CompetitionsScreen(): ReactElement {
  return (
    <TopTabs
      tabs={TABS.map((tab) => ({
        name: `${tab}-competitions`,
        label: strings.competitions.tabs[tab],
        content: <CompetitionsTab tab={tab} />,
      }))}
    />
  );
}
