import { markerLimits, type MarkerForm } from '@hunting/core/markers';
import { useMemo, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import type { FieldsProps } from '../../../components/drafts/DraftForm';
import { NumberField, SelectField, TextField } from '../../../components/form';
import { PositionPicker } from '../../../components/map/PositionPicker';
import { markerSymbol } from '../../../constants/mapPins';
import { markerTypeChoices } from '../../../helpers/markers/markerText';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { strings } from '../../../i18n';

const { editor: text } = strings.markers;

export function MarkerFields({
  control,
  photos,
  resumed,
}: FieldsProps<MarkerForm>): ReactElement {
  const type = useWatch({ control, name: 'type' });
  const { ground } = useChosenGround();
  const areas = useMemo(() => (ground ? [ground] : []), [ground]);
  const picker = (
    <Controller
      control={control}
      name="position"
      render={({ field, fieldState }) => (
        <PositionPicker
          value={field.value ?? null}
          onChange={({ lat, lon }) => field.onChange({ lat, lon })}
          symbol={markerSymbol(type ?? 'other')}
          error={fieldState.error?.message}
          areas={areas}
          autoLocate={!resumed}
        />
      )}
    />
  );
  return (
    <>
      {resumed && picker}
      <SelectField
        control={control}
        name="type"
        label={text.type}
        options={markerTypeChoices}
      />
      <TextField
        control={control}
        name="name"
        label={text.name}
        limit={markerLimits.name}
        returnKeyType="done"
      />
      {!resumed && picker}
      <TextField
        control={control}
        name="notes"
        label={text.notes}
        limit={markerLimits.notes}
        multiline
      />
      {photos}
      <NumberField
        control={control}
        name="check_interval_days"
        label={text.interval}
        hint={text.intervalHint}
      />
    </>
  );
}
