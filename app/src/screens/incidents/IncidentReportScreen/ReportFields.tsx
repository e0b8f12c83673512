import { DESCRIPTION_LENGTH, mayBeEmergency } from '@hunting/core/incidents';
import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldsProps } from '../../../components/drafts/DraftForm';
import { DateTimeField, TextField } from '../../../components/form';
import { PositionPicker } from '../../../components/map/PositionPicker';
import { incidentSymbol } from '../../../constants/mapPins';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { strings } from '../../../i18n';
import { CategoryTiles } from './CategoryTiles';
import { EmergencyCall } from './EmergencyCall';
import type { Report } from './reportForm';

const { report } = strings.incidents;

export function ReportFields({
  control,
  photos,
  resumed,
}: FieldsProps<Report>): ReactElement {
  const category = useController({ control, name: 'category' });
  const position = useController({ control, name: 'position' });
  const { ground } = useChosenGround();
  const areas = useMemo(() => (ground ? [ground] : []), [ground]);
  const chosen: Report['category'] | undefined = category.field.value;
  const picker = (
    <PositionPicker
      autoLocate={!resumed}
      value={position.field.value ?? null}
      onChange={({ lat, lon }, accuracy) =>
        position.field.onChange({ lat, lon, accuracy_m: accuracy })
      }
      symbol={incidentSymbol(chosen ?? 'other')}
      areas={areas}
      error={position.fieldState.error && report.positionMissing}
    />
  );
  return (
    <>
      {resumed && picker}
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
      {photos}
      {!resumed && picker}
      <DateTimeField control={control} name="seen_at" label={report.seenAt} />
    </>
  );
}
