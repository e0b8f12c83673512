import { readingChoicesSchema, textEncodings } from '@hunting/core/mapFiles';
import type { ReactElement } from 'react';
import { strings } from '../../i18n';
import { Select, TextField, useSubmit, useZodForm } from '../form';
import { Button } from '../ui';
import type { MapFile } from './useMapFile';

interface Props {
  reading: MapFile<unknown>;
}

const epsgSchema = readingChoicesSchema.pick({ epsg: true });

export function EpsgField({ reading }: Props): ReactElement {
  const words = strings.mapFiles;
  const form = useZodForm(epsgSchema, { epsg: reading.choices.epsg ?? '' });
  const { submit } = useSubmit(form, reading.reread);
  return (
    <>
      <TextField
        control={form.control}
        name="epsg"
        label={words.epsg}
        hint={words.epsgHint}
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      <Button label={words.readAgain} onPress={submit} />
    </>
  );
}

export function EncodingPicker({
  reading,
  used,
}: Props & { used: string | undefined }): ReactElement {
  const words = strings.mapFiles;
  return (
    <Select
      label={words.encoding}
      hint={words.encodingHint}
      options={textEncodings.map((value) => ({
        value,
        label: strings.shared.encoding[value],
      }))}
      value={textEncodings.find((encoding) => encoding === used)}
      onChange={(encoding) => {
        if (encoding && encoding !== used) reading.reread({ encoding });
      }}
    />
  );
}
