import { asksForEpsg } from '@hunting/core/grounds';
import type { ReactElement, ReactNode } from 'react';
import { ApiFailure } from '../../api/transport/failure';
import type { ReadingProgress } from '../../api/resources/mapFiles';
import { strings } from '../../i18n';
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
import { EncodingPicker, EpsgField } from './readingFields';
import type { MapFile } from './useMapFile';

interface Props {
  reading: MapFile<unknown>;
  title: string;
  /** Which files it takes. */
  message: string;
  /** For a prompt among other fields. */
  compact?: boolean;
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

/** What the server must be told before it can read the file. */
function Question({
  reading,
  title,
  children,
}: Pick<Props, 'reading' | 'title'> & { children: ReactNode }): ReactElement {
  return (
    <>
      <Notice
        tone="warning"
        title={title}
        message={failureMessage(reading.failure)}
      />
      {children}
      <Button
        variant="text"
        label={strings.mapFiles.chooseAnother}
        onPress={reading.pick}
      />
    </>
  );
}

/** Until a file has been read: the prompt, the progress, or what went wrong. */
export function FilePrompt({
  reading,
  title,
  message,
  compact,
}: Props): ReactElement {
  const words = strings.mapFiles;
  const { file, progress, failure } = reading;
  const refusal = failure instanceof ApiFailure ? failure : undefined;

  if (progress) {
    return (
      <Card title={file?.name}>
        <Progress progress={progress} />
        <Button
          variant="secondary"
          label={strings.common.cancel}
          onPress={reading.cancel}
        />
      </Card>
    );
  }
  if (asksForEpsg(refusal?.code)) {
    return (
      <Question reading={reading} title={words.needsSystem}>
        <EpsgField reading={reading} />
      </Question>
    );
  }
  // A wrong encoding can make any other fault appear.
  const isAfterChoice = refusal?.kind === 'refused' && reading.choices.encoding;
  if (refusal?.field === 'encoding' || isAfterChoice) {
    return (
      <Question reading={reading} title={words.needsEncoding}>
        <EncodingPicker reading={reading} used={reading.choices.encoding} />
      </Question>
    );
  }

  const mayPass = refusal !== undefined && refusal.kind !== 'refused';
  return (
    <>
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
        compact={compact}
        illustration="map"
        title={title}
        message={message}
        action={{
          label: words.choose,
          icon: 'folder-open-outline',
          onPress: reading.pick,
        }}
      />
    </>
  );
}

/** The prompt as a whole screen. */
export function FileStep(props: Props): ReactElement {
  return (
    <Screen>
      <FilePrompt {...props} />
    </Screen>
  );
}
