import { cutTo } from '@hunting/core/text';
import {
  ZONE_NAME_LENGTH,
  type ZoneImport,
  type ZoneLayerInput,
} from '@hunting/core/zones';
import {
  createContext,
  type ReactElement,
  use,
  useEffect,
  useRef,
} from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FieldFrame, type FieldProps } from '../../../components/form';
import {
  FilePrompt,
  type MapFile,
  PointFileCard,
} from '../../../components/mapFiles';
import { Button, Notice, Stack } from '../../../components/ui';
import { useZoneLook } from '../../../components/zones/useZoneLook';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { strings } from '../../../i18n';
import { LayerPreview } from './LayerPreview';

const words = strings.zones.layer;

export const LayerFile = createContext<MapFile<ZoneImport> | null>(null);

/** Holds the id of an import: the layer's own, or that of a file which has just been read. */
export function LayerFileField({
  control,
  label,
}: FieldProps<ZoneLayerInput, unknown>): ReactElement {
  const reading = use(LayerFile) as MapFile<ZoneImport>;
  const { file, failure, result } = reading;
  const report = result?.report;
  const { getValues, setValue } = useFormContext<ZoneLayerInput>();
  const { field, fieldState, formState } = useController({
    control,
    name: 'import_id',
  });
  const published = formState.defaultValues?.import_id ?? '';
  const look = useZoneLook(control);

  const hasFile = file !== undefined || failure !== undefined;
  // Empty while a file is being read or has failed, so that saving cannot seem to have taken it.
  const read = hasFile ? (result && report?.bbox ? result.id : '') : null;
  const follow = useStableHandler(() => {
    field.onChange(read ?? published);
    if (!read || !file || getValues('name') !== '') return;
    setValue('name', cutTo(file.name.replace(/\.\w+$/, ''), ZONE_NAME_LENGTH));
    // Roads and houses are no reserves, and the kind is easily missed below the preview.
    if (report?.counts.areas === 0 && getValues('kind') === 'no_hunting')
      setValue('kind', 'safety');
  });
  // Not on mounting, which after a conflict would undo "Keep their change".
  const followed = useRef(read);
  useEffect(() => {
    if (read !== followed.current) follow();
    followed.current = read;
  }, [read, follow]);

  const isPublished = published !== '' && field.value === published;
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Stack>
        {!isPublished && report && (
          <PointFileCard report={report} reading={reading} />
        )}
        {!isPublished && !report && (
          <FilePrompt
            compact
            reading={reading}
            title={words.prompt}
            message={words.formats}
          />
        )}
        {!isPublished &&
          report?.bbox === null &&
          !report.position?.question && (
            <Notice tone="warning" message={words.nothing} />
          )}
        {!isPublished && published !== '' && field.value !== '' && (
          <Notice tone="warning" message={words.replacing} />
        )}
        {field.value !== '' && (
          <LayerPreview key={field.value} importId={field.value} look={look} />
        )}
        {published !== '' && (
          <Button
            variant="secondary"
            label={isPublished ? words.replace : words.keepFile}
            onPress={isPublished ? reading.pick : reading.cancel}
          />
        )}
      </Stack>
    </FieldFrame>
  );
}
