import type { Zone } from '@hunting/core/zones';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { zoneDates, zoneReach } from '../../helpers/land/zoneText';
import { strings } from '../../i18n';
import {
  Divider,
  MetaLine,
  Row,
  Sheet,
  type SheetControl,
  Stack,
  Text,
} from '../ui';
import { ZoneSwatch } from './ZoneSwatch';

interface Props {
  sheet: Pick<SheetControl, 'props'> & { record?: Zone[] };
  actionsOf?: (zone: Zone) => ReactNode;
}

const { kinds, zone: words } = strings.land;
const MOST_LISTED = 8;

/** The zones under a tap. */
export function ZoneSheet({ sheet, actionsOf }: Props): ReactElement {
  const zones = sheet.record ?? [];
  const only = zones.length === 1 ? zones[0] : undefined;
  return (
    <Sheet {...sheet.props} title={only?.name ?? words.several(zones.length)}>
      {zones.slice(0, MOST_LISTED).map((zone, index) => (
        <Fragment key={zone.id}>
          {index > 0 && <Divider />}
          <Stack gap="sm">
            {!only && (
              <Text variant="title" role="heading">
                {zone.name}
              </Text>
            )}
            <Row gap="md">
              <ZoneSwatch kind={zone.kind} />
              <Stack grow>
                <Text variant="strong">{kinds[zone.kind]}</Text>
              </Stack>
            </Row>
            {Boolean(zone.note) && <Text selectable>{zone.note}</Text>}
            <MetaLine icon="arrow-expand-horizontal" text={zoneReach(zone)} />
            <MetaLine icon="calendar-range" text={zoneDates(zone)} />
            <MetaLine
              icon="account-outline"
              text={zone.owner_profile_id && words.own}
            />
            {actionsOf?.(zone)}
          </Stack>
        </Fragment>
      ))}
      {zones.length > MOST_LISTED && (
        <Text variant="caption">{words.more(zones.length - MOST_LISTED)}</Text>
      )}
    </Sheet>
  );
}
