import { useState, type ReactElement } from 'react';
import { newId } from '../../../helpers/ids';
import { useDraft, useReopenAfterKill } from '../../../hooks/data/useDraft';
import { useQueueLoaded } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { ErrorState, Placeholder, Screen, SkeletonCards } from '../../ui';
import type { Source } from '../../ui/source';
import { OpenDraft } from './OpenDraft';
import type { Draft, DraftRules, DraftValues } from './types';

export type { Draft, FieldsProps } from './types';

interface Props<Row, Values extends DraftValues> extends DraftRules<Values> {
  /** Under which the draft is stored. */
  name: string;
  /** The record to edit. Without it the form makes a new one. */
  id?: string;
  /** The member's records, the unsent ones included. */
  source: Source & { items: Row[]; opening: boolean };
  valuesOf: (record: Row) => Values;
  blank: () => Partial<Values>;
}

/** The form of a member's record, which is kept on the phone as it is typed. */
export function DraftForm<
  Row extends { id: string },
  Values extends DraftValues,
>({
  name,
  id,
  source,
  valuesOf,
  blank,
  ...rules
}: Props<Row, Values>): ReactElement {
  const storage = useDraft<Draft<Values>>(name);
  const queueLoaded = useQueueLoaded();
  // Fixed once, so that a refresh never changes the form under the member's fingers.
  const [opened, setOpened] = useState<{
    start: Draft<Values>;
    resumed: boolean;
  }>();
  useReopenAfterKill();

  function currentValues(recordId?: string): Values | undefined {
    const record = source.items.find((each) => each.id === recordId);
    return record && valuesOf(record);
  }

  function openFresh(): void {
    const before = currentValues(id) ?? opened?.start.before;
    const start = { id: id ?? newId(), before, values: before ?? blank() };
    setOpened({ start, resumed: false });
  }

  /** The app may have been killed between queueing a record and erasing its draft. */
  function wasQueued({ id: draftId, before, values }: Draft<Values>): boolean {
    const now = currentValues(draftId);
    if (!now || !before) return now !== undefined;
    return (now.photo_ids ?? []).some(
      (photo) =>
        values.photo_ids?.includes(photo) && !before.photo_ids?.includes(photo),
    );
  }

  function open(stored: Draft<Values> | null): void {
    const start = stored && {
      id: stored.id,
      values: stored.values,
      before: stored.before ?? stored.saved ?? undefined,
    };
    if (!start || wasQueued(start)) openFresh();
    else setOpened({ start, resumed: true });
  }

  if (opened) {
    return (
      <OpenDraft
        key={String(opened.resumed)}
        {...rules}
        {...opened}
        storage={storage}
        onStartAgain={() => openFresh()}
      />
    );
  }
  const { restored } = storage;
  const known = queueLoaded && restored !== undefined;
  if (known && (id ? currentValues(id) : !source.opening)) open(restored);
  return (
    <Screen>
      {storage.unreadable ? (
        // A draft that cannot be read is not written over.
        <ErrorState
          failure={new Error(strings.queue.unreadable)}
          onRetry={storage.reread}
        />
      ) : known ? (
        <Placeholder source={source} />
      ) : (
        <SkeletonCards />
      )}
    </Screen>
  );
}
