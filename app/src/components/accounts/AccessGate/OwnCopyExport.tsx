import { groundsAsGeoJson } from '@hunting/core/grounds';
import { markerExportFormats } from '@hunting/core/markers';
import type { ReactElement } from 'react';
import { useFederation } from '../../../context';
import { useOwnCopy } from '../../../hooks/accounts/useOwnCopy';
import { strings } from '../../../i18n';
import { MarkerExportRows, shareExport } from '../../markers/MarkerExportRows';
import { Button, MenuRow, Notice, Sheet, useSheet } from '../../ui';

const words = strings.accounts.ownCopy;

/** A membership that lapses locks the map, but not what its member put on it. */
export function OwnCopyExport(): ReactElement | null {
  const { markers, hasAllMarkers, grounds, groundsLeftOut } = useOwnCopy();
  const { today } = useFederation();
  const sheet = useSheet();
  if (markers.length + grounds.length === 0) return null;

  const shareGrounds = (): void =>
    shareExport({
      name: words.groundsFile(today),
      mimeType: markerExportFormats.geojson.mimeType,
      content: groundsAsGeoJson(grounds),
    });

  return (
    <>
      <Button
        variant="text"
        icon="export-variant"
        label={words.open}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.props}
        flush
        title={words.title}
        footer={
          groundsLeftOut.length > 0 && (
            <Notice tone="warning" message={words.leftOut(groundsLeftOut)} />
          )
        }
      >
        <MarkerExportRows
          sheet={sheet}
          markers={markers}
          isWhole={hasAllMarkers}
        />
        {grounds.length > 0 && (
          <MenuRow
            icon="vector-polygon"
            label={words.grounds(grounds.length)}
            description={words.groundsDetail}
            trailing={null}
            onPress={() => sheet.closeThen(shareGrounds)}
          />
        )}
      </Sheet>
    </>
  );
}
