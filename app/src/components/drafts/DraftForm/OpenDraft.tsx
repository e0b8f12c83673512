import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type DefaultValues,
} from 'react-hook-form';
import type { PlacedValues } from '../../../api/resources/placedEdit';
import { discardPhotos } from '../../../api/storage/images';
import { useSession } from '../../../context';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import type { DraftStorage } from '../../../hooks/data/useDraft';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { strings } from '../../../i18n';
import { Form, useZodForm } from '../../form';
import { PhotoField } from '../../photos/PhotoField';
import { confirm, Notice, toast } from '../../ui';
import { PositionSummary } from './PositionSummary';
import type { Draft, DraftRules, DraftValues } from './types';

const { drafts: text } = strings.queue;

interface Props<Values extends DraftValues> extends DraftRules<Values> {
  start: Draft<Values>;
  /** `start` holds work from an earlier visit. */
  resumed: boolean;
  storage: DraftStorage<Draft<Values>>;
  onStartAgain: () => void;
}

export function OpenDraft<Values extends DraftValues>({
  start,
  resumed,
  storage,
  onStartAgain,
  kind,
  schema,
  Fields,
  onSubmit,
  removal,
  resumedNotice,
  keptOnLeaving,
  ...button
}: Props<Values>): ReactElement {
  const { id, before } = start;
  const navigation = useAppNavigation();
  const accountId = useSession().accountId ?? '';
  const form = useZodForm(schema, start.values as DefaultValues<Values>);
  const control = form.control as unknown as Control<PlacedValues>;
  const photos = useController({ control, name: 'photo_ids' });
  const [preparing, setPreparing] = useState<Promise<void>>();
  const photosBusy = preparing !== undefined;
  const closed = useRef(false);
  const pickerOpened = useRef(false);

  // A new record's position alone, filled in by the phone, is not worth a question.
  const touched = Object.keys(form.formState.dirtyFields).some(
    (field) => before || field !== 'position',
  );
  const asks = keptOnLeaving
    ? storage.unsaved
    : touched || photosBusy || resumed;

  const store = useStableHandler(async () => {
    if (closed.current) return;
    const values = form.getValues();
    // A photo that the camera still has can only rejoin a draft that exists.
    const blank = keptOnLeaving?.(values) === false && !pickerOpened.current;
    await storage.save(blank ? null : { id, before, values });
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && void store(),
      }),
    [form, store],
  );

  const onLeave = useStableHandler(() => {
    if (closed.current || asks) return;
    if (photosBusy || keptOnLeaving?.(form.getValues()))
      toast.info(text.kept, text.keptDetail);
    else void storage.save(null);
  });
  useEffect(
    () => navigation.addListener('beforeRemove', onLeave),
    [navigation, onLeave],
  );

  /** Photos go on arriving after the screen has closed, when nothing else stores the draft. */
  function followPhotos(prepared: Promise<void>): void {
    setPreparing(prepared);
    storage.delayReadingUntil(prepared.then(store));
    void prepared.then(() => setPreparing(undefined));
  }

  /** Erases the draft once the work, which may leave the screen, has succeeded. */
  async function close(work?: () => unknown): Promise<void> {
    closed.current = true;
    try {
      await work?.();
    } catch (failure) {
      closed.current = false;
      throw failure;
    }
    await storage.save(null);
  }

  async function discard(work?: () => unknown): Promise<void> {
    await close(work);
    await preparing;
    const added = (form.getValues().photo_ids ?? []).filter(
      (photo) => !before?.photo_ids?.includes(photo),
    );
    await discardPhotos(accountId, added);
  }

  async function startAgain(): Promise<void> {
    if (!(await confirm({ ...text.discard, destructive: true }))) return;
    await discard();
    onStartAgain();
  }

  async function submit(values: Values): Promise<void> {
    if (photosBusy) throw new Error(text.photosBusy);
    await close(() => onSubmit(values, start));
  }

  const deletion = before && removal?.(before, id);
  return (
    <Form
      {...button}
      form={form}
      onSubmit={submit}
      unsaved={asks}
      onDiscard={() => void discard()}
      removal={deletion && { ...deletion, run: () => discard(deletion.run) }}
      footer={
        <>
          {storage.unsaved && <Notice tone="warning" message={text.notSaved} />}
          {kind && <PositionSummary control={control} />}
        </>
      }
    >
      {resumed && resumedNotice && (
        <Notice
          {...resumedNotice}
          message={
            start.values.position || !kind
              ? resumedNotice.message
              : `${resumedNotice.message} ${strings.map.picker.leftEmpty}`
          }
          action={{ label: text.startAgain, onPress: () => void startAgain() }}
        />
      )}
      <Fields
        control={form.control}
        resumed={resumed}
        photos={
          kind && (
            <PhotoField
              kind={kind}
              recordId={id}
              value={photos.field.value}
              onChange={photos.field.onChange}
              error={photos.fieldState.error?.message}
              savedIds={before?.photo_ids}
              onBeforePick={() => {
                pickerOpened.current = true;
                return store();
              }}
              onPreparing={followPhotos}
            />
          )
        }
      />
    </Form>
  );
}
