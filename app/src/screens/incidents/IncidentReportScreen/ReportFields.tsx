import { DESCRIPTION_LENGTH, mayBeEmergency } from '@hunting/core/incidents';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateTimeField, TextField } from '../../../components/form';
import { PhotoField } from '../../../components/photos/PhotoField';
import { PositionPicker } from '../../../components/map/PositionPicker';
import { incidentSymbol } from '../../../constants/mapPins';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { strings } from '../../../i18n';
import { CategoryTiles } from './CategoryTiles';
import { EmergencyCall } from './EmergencyCall';
import type { Report } from './reportForm';

const { report } = strings.incidents;

interface Props {
  id: string;
  photoField: Pick<
    ComponentProps<typeof PhotoField>,
    'savedIds' | 'onBeforePick' | 'onBusyChange'
  >;
  control: Control<Report, unknown, Report>;
}

export function ReportFields({ id, control, photoField }: Props): ReactElement {
  const category = useController({ control, name: 'category' });
  const photos = useController({ control, name: 'photo_ids' });
  const position = useController({ control, name: 'position' });
  const { ground } = useChosenGround();
  const areas = useMemo(() => (ground ? [ground] : []), [ground]);
  const chosen: Report['category'] | undefined = category.field.value;
  return (
    <>
      <CategoryTiles
        value={chosen}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      {mayBeEmergency(chosen) && <EmergencyCall />}
      <TextField
        control={control}
        name="description"
        label={report.description}
        hint={report.descriptionHint}
        limit={DESCRIPTION_LENGTH.max}
        multiline
      />
      <PhotoField
        {...photoField}
        kind="incidents"
        recordId={id}
        value={photos.field.value}
        onChange={photos.field.onChange}
      />
      <PositionPicker
        autoLocate
        value={position.field.value ?? null}
        onChange={({ lat, lon }, accuracy) =>
          position.field.onChange({ lat, lon, accuracy_m: accuracy })
        }
        symbol={incidentSymbol(chosen ?? 'other')}
        areas={areas}
        error={position.fieldState.error && report.positionMissing}
      />
      <DateTimeField control={control} name="seen_at" label={report.seenAt} />
    </>
  );
}
