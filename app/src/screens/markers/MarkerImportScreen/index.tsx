import { limits, MEGABYTE } from '@hunting/core/limits';
import type { MarkerPreview } from '@hunting/core/markers';
import { useState, type ReactElement } from 'react';
import { refreshCached } from '../../../api/storage/cache';
import { markerList, previewWaypoints } from '../../../api/resources/markers';
import {
  EmptyState,
  failureMessage,
  Notice,
  ProgressBar,
  Screen,
} from '../../../components/ui';
import { pickDocument } from '../../../helpers/files/pickDocument';
import { strings } from '../../../i18n';
import { WaypointReview } from './WaypointReview';

export function MarkerImportScreen(): ReactElement {
  const { importing: text } = strings.markers;
  const [read, setRead] = useState<{ name: string; preview: MarkerPreview }>();
  const [progress, setProgress] = useState<number>();
  const [problem, setProblem] = useState<string>();

  async function choose(): Promise<void> {
    try {
      const file = await pickDocument();
      if (!file) return;
      setRead(undefined);
      setProblem(undefined);
      if ((file.size ?? 0) > limits.mapFileBytes) {
        throw new Error(text.tooLarge(limits.mapFileBytes / MEGABYTE));
      }
      setProgress(0);
      const preview = await previewWaypoints(file, setProgress);
      // Another phone may have imported this file already.
      await refreshCached(markerList);
      setRead({ name: file.name, preview });
    } catch (failure) {
      setProblem(failureMessage(failure));
    }
    setProgress(undefined);
  }

  if (read)
    return <WaypointReview {...read} onChooseAnother={() => void choose()} />;
  const reading = progress !== undefined;
  return (
    <Screen>
      {problem !== undefined && (
        <Notice tone="danger" title={text.unreadable} message={problem} />
      )}
      <EmptyState
        title={text.introTitle}
        message={text.intro}
        action={{
          icon: 'file-upload-outline',
          label: reading ? text.reading : text.choose,
          loading: reading,
          onPress: () => void choose(),
        }}
      />
      {reading && (
        <ProgressBar
          label={text.reading}
          progress={progress < 1 ? progress : undefined}
        />
      )}
    </Screen>
  );
}
