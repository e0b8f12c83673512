import { formatCoordinates } from '@hunting/core/geometry';
import { photoPathsOf } from '@hunting/core/photos';
import type { ReactElement } from 'react';
import { markerSymbol } from '../../../constants/mapPins';
import { coordinateFormatPreference } from '../../../constants/mapPreferences';
import { copyText } from '../../../helpers/ui/clipboard';
import { typeAndDistance } from '../../../helpers/markers/markerText';
import { useLocation } from '../../../hooks/position/useLocation';
import type { OwnMarker } from '../../../hooks/markers/useMarkers';
import { usePreference } from '../../../hooks/data/usePreference';
import { useQueue } from '../../../hooks/queue/useUnsent';
import { retryLabel } from '../../../helpers/queue/unsentLabel';
import { strings } from '../../../i18n';
import { PhotoGrid } from '../../photos/PhotoGrid';
import { PinSymbol } from '../../map/PinSymbol';
import { Button, IconButton, Row, Stack, Text, toast } from '../../ui';
import { UnsentStatus } from '../../queue/UnsentStatus';

export function MarkerFacts({ marker }: { marker: OwnMarker }): ReactElement {
  const { position: text } = strings.map;
  const { fix } = useLocation();
  const { retry } = useQueue();
  const [format] = usePreference(coordinateFormatPreference);
  const coordinates = formatCoordinates(marker, format);

  async function copy(): Promise<void> {
    if (await copyText(coordinates)) toast.success(text.copied);
    else toast.error(text.notCopied);
  }

  return (
    <>
      <Row gap="md">
        <PinSymbol symbol={markerSymbol(marker.type)} />
        <Stack grow gap="xs">
          <Text variant="strong">{typeAndDistance(marker, fix)}</Text>
          <Text variant="caption" selectable>
            {coordinates}
          </Text>
        </Stack>
        <IconButton
          variant="tonal"
          icon="content-copy"
          label={text.copy}
          onPress={() => void copy()}
        />
      </Row>
      {marker.unsent && <UnsentStatus unsent={marker.unsent} />}
      {marker.unsent?.state === 'not_sent' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={retryLabel(marker.unsent)}
          onPress={() => void retry(marker.id)}
        />
      )}
      {marker.notes !== '' && <Text selectable>{marker.notes}</Text>}
      <PhotoGrid paths={photoPathsOf('markers', marker)} />
    </>
  );
}
