import {
  zoneKinds,
  type ZoneLayerInput,
  zoneLayerInputSchema,
} from '@hunting/core/zones';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { readLayerFile, zoneLayers } from '../../../api/resources/zones/staff';
import { useMapFile } from '../../../components/mapFiles';
import { RecordEditor } from '../../../components/staffRecords';
import { termFields } from '../../../components/zones/zoneForm';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';
import { LayerFile, LayerFileField } from './LayerFileField';

const words = strings.zones.layer;

const schema = zoneLayerInputSchema.safeExtend({
  import_id: z.string().min(1, words.needsFile),
}) as z.ZodType<ZoneLayerInput, ZoneLayerInput>;

export function ZoneLayerEditorScreen({
  route,
}: ScreenProps<'ZoneLayerEditor'>): ReactElement {
  // Kept above the form, which starts again after a conflict.
  const reading = useMapFile(readLayerFile);
  return (
    <LayerFile value={reading}>
      <RecordEditor
        kind={zoneLayers}
        id={route.params?.id}
        schema={schema}
        text={words.editor}
        listScreen="StaffZones"
        initial={{ kind: 'no_hunting' }}
        fields={() => [
          {
            name: 'import_id',
            label: words.file,
            Control: LayerFileField,
            inWords: (id) =>
              id === reading.result?.id
                ? strings.staffRecords.values.pickedFile
                : strings.staffRecords.values.newFile,
          },
          ...termFields<ZoneLayerInput>(zoneKinds),
        ]}
      />
    </LayerFile>
  );
}
