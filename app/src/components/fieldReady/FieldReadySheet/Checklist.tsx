import type { ReactElement } from 'react';
import { useConnectivity } from '../../../hooks/data/useConnectivity';
import { strings } from '../../../i18n';
import { Button, Notice, Stack, Text } from '../../ui';
import { ReadinessRow } from './ReadinessRow';
import {
  useGroundChecks,
  useMarkersCheck,
  useOrdersCheck,
} from './useDataChecks';
import { useFixAll } from './useFixAll';
import {
  useLocationCheck,
  useMembershipCheck,
  useUnsentCheck,
} from './useStandingChecks';
import { useSurroundingsCheck } from './useSurroundingsCheck';

interface Props {
  onChooseGround: () => void;
  onOpen: (screen: 'Unsent' | 'Directory') => void;
}

export function Checklist({ onChooseGround, onOpen }: Props): ReactElement {
  const { fieldReady: text } = strings;
  const { connected, wifi } = useConnectivity();
  const { boundary, map } = useGroundChecks(onChooseGround);
  const { checks, fixAll, problem } = useFixAll([
    {
      title: text.membership.title,
      icon: 'card-account-details-outline',
      ...useMembershipCheck(() => onOpen('Directory')),
    },
    { title: text.boundary.title, icon: 'vector-polygon', ...boundary },
    {
      title: text.surroundings.title,
      icon: 'sign-caution',
      ...useSurroundingsCheck(),
    },
    { title: text.map.title, icon: 'map-outline', ...map },
    {
      title: text.markers.title,
      icon: 'map-marker-multiple-outline',
      ...useMarkersCheck(),
    },
    {
      title: text.orders.title,
      icon: 'file-document-outline',
      ...useOrdersCheck(),
    },
    {
      title: text.unsent.title,
      icon: 'cloud-upload-outline',
      ...useUnsentCheck(() => onOpen('Unsent')),
    },
    {
      title: text.location.title,
      icon: 'crosshairs-gps',
      ...useLocationCheck(),
    },
  ]);
  const lacking = checks.filter(({ state }) => state === 'lacking').length;
  const working = checks.some(({ state }) => state === 'working');

  function verdict(): ReactElement {
    const { verdicts } = text;
    if (lacking > 0)
      return <Notice tone="warning" {...verdicts.lacking(lacking)} />;
    if (working) return <Notice icon="timer-sand" {...verdicts.working} />;
    if (checks.some(({ state }) => state === 'unavailable'))
      return <Notice tone="warning" {...verdicts.withoutMap} />;
    const unconfirmed = checks.some((check) => check.unconfirmed);
    return (
      <Notice
        tone="success"
        {...(unconfirmed ? verdicts.unconfirmed : verdicts.ready)}
      />
    );
  }

  return (
    <Stack>
      <Stack aria-live="polite">{verdict()}</Stack>
      {problem !== undefined && lacking > 0 && (
        <Notice tone="danger" title={text.notFixed} message={problem} />
      )}
      {checks.some(({ fix }) => fix) && (
        <Stack gap="xs">
          <Button icon="download" label={text.fixAll} onPress={fixAll} />
          {!wifi && (
            <Text variant="caption" centered>
              {connected ? text.mobileData : text.needsConnection}
            </Text>
          )}
        </Stack>
      )}
      {checks.map((check) => (
        <ReadinessRow key={check.title} {...check} />
      ))}
    </Stack>
  );
}
