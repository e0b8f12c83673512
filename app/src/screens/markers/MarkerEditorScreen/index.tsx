import type { Point } from '@hunting/core/geometry';
import { photoIdOf, photoPathsOf } from '@hunting/core/photos';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import {
  ErrorState,
  Placeholder,
  Screen,
  SkeletonCards,
} from '../../../components/ui';
import { newId } from '../../../helpers/ids';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useDraft, useReopenAfterKill } from '../../../hooks/data/useDraft';
import { useMarker, type OwnMarker } from '../../../hooks/markers/useMarkers';
import { useQueueLoaded } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { MarkerEditorForm } from './MarkerEditorForm';
import type { MarkerDraft } from './markerDraft';

function blankDraft({ lat, lon }: Partial<Point>): MarkerDraft {
  const position =
    lat === undefined || lon === undefined ? undefined : { lat, lon };
  return {
    id: newId(),
    saved: null,
    values: {
      name: '',
      notes: '',
      check_interval_days: null,
      photo_ids: [],
      position,
    },
  };
}

function photoIdsOf(marker: OwnMarker): string[] {
  return photoPathsOf('markers', marker).map(photoIdOf);
}

function draftOf(marker: OwnMarker): MarkerDraft {
  const { id, type, name, notes, check_interval_days, lat, lon } = marker;
  const photo_ids = photoIdsOf(marker);
  const saved = {
    type,
    name,
    notes,
    check_interval_days,
    photo_ids,
    position: { lat, lon },
  };
  return { id, saved, values: saved };
}

/** The app may have been killed between queueing a marker and erasing its draft. */
function wasSaved(
  { id, saved, values }: MarkerDraft,
  markers: OwnMarker[],
): boolean {
  const marker = markers.find((each) => each.id === id);
  if (!marker || !saved) return marker !== undefined;
  return photoIdsOf(marker).some(
    (photo) =>
      values.photo_ids?.includes(photo) && !saved.photo_ids.includes(photo),
  );
}

export function MarkerEditorScreen({
  navigation,
  route,
}: ScreenProps<'MarkerEditor'>): ReactElement {
  const { id, ...place } = route.params ?? {};
  const { marker, source } = useMarker(id);
  const draft = useDraft<MarkerDraft>(`marker/${id ?? 'new'}`);
  useReopenAfterKill();
  useLayoutEffect(() => {
    if (id) navigation.setOptions({ title: strings.markers.editor.editTitle });
  }, [navigation, id]);

  // Fixed once, so that a refresh never changes the form under the member's fingers.
  const [start, setStart] = useState<MarkerDraft>();
  const fresh = (): MarkerDraft =>
    marker ? draftOf(marker) : blankDraft(place);
  const queueLoaded = useQueueLoaded();
  const known = queueLoaded && !source.loading && draft.restored !== undefined;
  if (!start && known && (marker || !id)) {
    const { restored } = draft;
    setStart(
      restored && !wasSaved(restored, source.items) ? restored : fresh(),
    );
  }

  if (start) {
    const restored = start === draft.restored;
    return (
      <MarkerEditorForm
        key={String(restored)}
        start={start}
        saveDraft={draft.save}
        onStartAgain={restored ? () => setStart(fresh()) : undefined}
      />
    );
  }
  if (draft.unreadable) {
    return (
      <Screen>
        <ErrorState
          failure={new Error(strings.queue.unreadable)}
          onRetry={draft.reread}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {known ? <Placeholder source={source} /> : <SkeletonCards />}
    </Screen>
  );
}
