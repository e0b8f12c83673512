import { coordinateFormats, formatCoordinates } from '@hunting/core/geometry';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../../components/form/SwitchRow';
import {
  Button,
  Chips,
  Divider,
  Notice,
  Sheet,
  type SheetControl,
  Stack,
  Text,
  toast,
} from '../../../components/ui';
import {
  coordinateFormatPreference,
  keepAwakePreference,
} from '../../../constants/mapPreferences';
import { copyText } from '../../../helpers/ui/clipboard';
import type { LocationReading } from '../../../hooks/position/useLocation';
import { usePreference } from '../../../hooks/data/usePreference';
import { strings } from '../../../i18n';
import { accuracyText } from './bannerContent';
import { styles } from './styles';

const words = strings.map.position;
const formats = coordinateFormats.map((value) => ({
  value,
  label: words.formats[value],
}));

async function copy(coordinates: string): Promise<void> {
  if (await copyText(coordinates)) toast.success(words.copied, coordinates);
  else toast.error(words.notCopied);
}

export function PositionSheet({
  sheet,
  location: { state, lastFix },
  facts,
}: {
  sheet: SheetControl;
  location: LocationReading;
  /** All that there is to say of this place, of which the banner shows the start. */
  facts: string[];
}): ReactElement {
  const [format, setFormat] = usePreference(coordinateFormatPreference);
  const [keepsAwake, setKeepsAwake] = usePreference(keepAwakePreference);
  const coordinates = lastFix && formatCoordinates(lastFix, format);

  return (
    <Sheet
      {...sheet.props}
      title={state === 'stale' ? strings.map.lastPosition : words.title}
    >
      {state !== 'live' && (
        <Notice
          tone="warning"
          title={strings.map.location[state].title}
          message={strings.map.location[state].detail}
        />
      )}
      {facts.length > 0 && (
        <Stack gap="xs">
          {facts.map((fact) => (
            <Text key={fact} variant="strong">
              {fact}
            </Text>
          ))}
          <Text variant="caption">{strings.land.caveat}</Text>
        </Stack>
      )}
      {lastFix && coordinates && (
        <>
          <Stack gap="xs" style={styles.coordinates}>
            <Text variant="heading" centered selectable style={styles.digits}>
              {coordinates}
            </Text>
            <Text variant="caption" centered>
              {[words.datum, accuracyText(lastFix)].filter(Boolean).join(', ')}
            </Text>
          </Stack>
          <Chips
            wrap
            label={words.format}
            options={formats}
            value={format}
            onChange={setFormat}
          />
          <Button
            variant="secondary"
            icon="content-copy"
            label={words.copy}
            onPress={() => void copy(coordinates)}
          />
        </>
      )}
      <Divider />
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {words.alertTitle}
        </Text>
        <Text>{words.alertDetail}</Text>
      </Stack>
      <SwitchRow
        label={words.keepAwake}
        hint={words.keepAwakeHint}
        value={keepsAwake === true}
        onChange={setKeepsAwake}
      />
    </Sheet>
  );
}
