import { asksForEpsg, importChoicesSchema } from '@hunting/core/grounds';
import type { ReactElement } from 'react';
import { ApiFailure } from '../../api/transport/failure';
import type { ReadingProgress } from '../../api/resources/mapFiles';
import { strings } from '../../i18n';
import { TextField, useSubmit, useZodForm } from '../form';
import {
  Button,
  Card,
  EmptyState,
  failureMessage,
  Notice,
  ProgressBar,
  Screen,
  Text,
} from '../ui';
import type { MapFile } from './useMapFile';

interface Props {
  reading: MapFile<unknown>;
  title: string;
  /** Which files it takes. */
  message: string;
}

function Progress({ progress }: { progress: ReadingProgress }): ReactElement {
  const words = strings.mapFiles;
  let label = words.reading;
  let fraction: number | undefined;
  if (progress.step === 'sending') {
    label = words.sending;
    fraction = progress.fraction;
  } else if (progress.total) {
    label = words.readSoFar(progress.done ?? 0, progress.total);
    fraction = (progress.done ?? 0) / progress.total;
  }
  return (
    <>
      <Text>{label}</Text>
      <ProgressBar label={label} progress={fraction} />
    </>
  );
}

function EpsgForm({ reading }: Pick<Props, 'reading'>): ReactElement {
  const words = strings.mapFiles;
  const form = useZodForm(importChoicesSchema, {
    epsg: reading.choices.epsg ?? '',
  });
  const { submit } = useSubmit(form, reading.reread);
  return (
    <Screen footer={<Button label={words.readAgain} onPress={submit} />}>
      <Notice
        tone="warning"
        title={words.needsSystem}
        message={failureMessage(reading.failure)}
      />
      <TextField
        control={form.control}
        name="epsg"
        label={words.epsg}
        hint={words.epsgHint}
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      <Button
        variant="text"
        label={words.chooseAnother}
        onPress={reading.pick}
      />
    </Screen>
  );
}

/** The whole screen until a file has been read: the prompt, the progress, or what went wrong. */
export function FileStep({ reading, title, message }: Props): ReactElement {
  const words = strings.mapFiles;
  const { file, progress, failure } = reading;
  const refusal = failure instanceof ApiFailure ? failure : undefined;

  if (progress) {
    return (
      <Screen>
        <Card title={file?.name}>
          <Progress progress={progress} />
          <Button
            variant="secondary"
            label={strings.common.cancel}
            onPress={reading.cancel}
          />
        </Card>
      </Screen>
    );
  }
  if (asksForEpsg(refusal?.code)) return <EpsgForm reading={reading} />;

  const mayPass = refusal !== undefined && refusal.kind !== 'refused';
  return (
    <Screen>
      {failure !== undefined && (
        <Notice
          tone="danger"
          title={words.failed}
          message={failureMessage(failure)}
          action={
            mayPass
              ? {
                  label: strings.common.retry,
                  onPress: () => reading.reread({}),
                }
              : undefined
          }
        />
      )}
      <EmptyState
        illustration="map"
        title={title}
        message={message}
        action={{
          label: words.choose,
          icon: 'folder-open-outline',
          onPress: reading.pick,
        }}
      />
    </Screen>
  );
}
