import type { ReactElement } from 'react';
import { useFormContext, useWatch, type FieldValues } from 'react-hook-form';
import { useFederation } from '../../context';
import { strings } from '../../i18n';
import { Button, Card, Fact, Notice, Stack, Text } from '../ui';
import { valueInWords, type EditorField } from './fields';
import { sameValue, type Conflict } from './useRecordForm';

/** What a colleague changed, field by field, and what saving again will do to it. */
export function ConflictCard<Input extends FieldValues>({
  conflict: { before, now },
  fields,
}: {
  conflict: Conflict;
  fields: EditorField<Input>[];
}): ReactElement {
  const text = strings.staffRecords.conflict;
  const { timeZone } = useFederation();
  const { setValue } = useFormContext();
  const typed = useWatch();
  if (!now) return <Notice tone="danger" {...text.deleted} />;

  function changeOf(field: EditorField<Input>, theirs: unknown): ReactElement {
    const name: string = field.name;
    const inWords = (value: unknown): string =>
      valueInWords(field, value, timeZone);
    return (
      <Card key={name} title={field.label}>
        <Fact label={text.changedTo} value={inWords(theirs)} />
        {sameValue(typed[name], theirs) ? (
          <Text variant="caption">{text.kept}</Text>
        ) : (
          <>
            <Fact label={text.replacedBy} value={inWords(typed[name])} />
            <Button
              variant="secondary"
              label={text.takeTheirs}
              accessibilityLabel={`${text.takeTheirs}: ${field.label}`}
              onPress={() => setValue(name, theirs, { shouldDirty: true })}
            />
          </>
        )}
      </Card>
    );
  }

  return (
    <Stack>
      <Notice tone="danger" {...text.changed} />
      {fields
        .filter(({ name }) => !sameValue(before[name], now[name]))
        .map((field) => changeOf(field, now[field.name]))}
    </Stack>
  );
}
