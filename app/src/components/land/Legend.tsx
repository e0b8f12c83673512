import { zoneKinds } from '@hunting/core/zones';
import type { ReactElement } from 'react';
import { seasonZonesPreference } from '../../constants/mapPreferences';
import { usePreference } from '../../hooks/data/usePreference';
import { strings } from '../../i18n';
import { SwitchRow } from '../form/SwitchRow';
import { Row, Stack, Text } from '../ui';
import { ZoneSwatch } from './ZoneSwatch';

const { kinds, legend, caveat } = strings.land;
const ENTRIES = ['ground', 'neighbour', ...zoneKinds] as const;
const names = { ...legend, ...kinds };

export function Legend(): ReactElement {
  const [showsSeasons, setShowsSeasons] = usePreference(seasonZonesPreference);
  return (
    <Stack gap="sm">
      <Text variant="title" role="heading">
        {legend.title}
      </Text>
      {ENTRIES.map((kind) => (
        <Row key={kind} gap="md">
          <ZoneSwatch kind={kind} />
          <Stack grow>
            <Text>{names[kind]}</Text>
          </Stack>
        </Row>
      ))}
      <Text variant="caption">{caveat}</Text>
      <SwitchRow
        label={legend.seasons}
        value={showsSeasons}
        onChange={setShowsSeasons}
      />
    </Stack>
  );
}
