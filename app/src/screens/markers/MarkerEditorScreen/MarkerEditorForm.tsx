import { isInside } from '@hunting/core/geometry';
import { limits } from '@hunting/core/limits';
import {
  markerFormSchema,
  markerLimits,
  type MarkerForm,
} from '@hunting/core/markers';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { discardPhotos } from '../../../api/storage/images';
import {
  Form,
  NumberField,
  SelectField,
  TextField,
  useZodForm,
} from '../../../components/form';
import { PhotoField } from '../../../components/photos/PhotoField';
import { PositionPicker } from '../../../components/map/PositionPicker';
import { confirm, Notice, toast } from '../../../components/ui';
import { markerSymbol } from '../../../constants/mapPins';
import { useSession } from '../../../context';
import { markerTypeChoices } from '../../../helpers/markers/markerText';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { useConnectivity } from '../../../hooks/data/useConnectivity';
import { useMarkers } from '../../../hooks/markers/useMarkers';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { markerFilterCleared } from '../../../reducers/markers';
import {
  creation,
  deletion,
  edit,
} from '../../../api/resources/markers/writes';
import type { MarkerDraft } from './markerDraft';

interface Props {
  start: MarkerDraft;
  saveDraft: (draft: MarkerDraft | null) => Promise<void>;
  /** Given when `start` is a draft that outlived the app. */
  onStartAgain?: () => void;
}

export function MarkerEditorForm({
  start,
  saveDraft,
  onStartAgain,
}: Props): ReactElement {
  const { editor: text } = strings.markers;
  const { id, saved } = start;
  const navigation = useAppNavigation();
  const accountId = useSession().accountId ?? '';
  const dispatch = useAppDispatch();
  const enqueue = useEnqueue();
  const { connected } = useConnectivity();
  const { ground } = useChosenGround();
  const markers = useMarkers({ refreshes: false }).items;
  const [photosBusy, setPhotosBusy] = useState(false);

  const form = useZodForm(markerFormSchema, start.values);
  const {
    control,
    subscribe,
    getValues,
    formState: { dirtyFields },
  } = form;
  const type = useWatch({ control, name: 'type' });
  const areas = useMemo(() => (ground ? [ground] : []), [ground]);
  // A new marker's position alone, filled in by the phone, is not worth a question.
  const touched = Object.keys(dirtyFields).some(
    (field) => saved || field !== 'position',
  );
  const unsaved = touched || photosBusy || onStartAgain !== undefined;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type: event }) => {
          if (event === 'change') void saveDraft({ id, saved, values });
        },
      }),
    [subscribe, saveDraft, id, saved],
  );

  // A draft is for a killed app. Leaving by the back button ends it, asked or not.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!unsaved) void saveDraft(null);
      }),
    [navigation, unsaved, saveDraft],
  );

  async function giveUp(): Promise<void> {
    const attached = getValues('photo_ids').filter(
      (photo) => !saved?.photo_ids.includes(photo),
    );
    await saveDraft(null);
    await discardPhotos(accountId, attached);
  }

  async function startAgain(): Promise<void> {
    if (!(await confirm({ ...text.discardDraft, destructive: true }))) return;
    await giveUp();
    onStartAgain?.();
  }

  function leave(title: string): void {
    toast.success(title, connected ? undefined : text.sentLater);
    navigation.goBack();
  }

  async function save(values: MarkerForm): Promise<void> {
    if (photosBusy) throw new Error(text.photosBusy);
    if (!saved && markers.length >= limits.markersPerMember) {
      throw new Error(text.full(limits.markersPerMember));
    }
    const groundId =
      ground && isInside(values.position, ground.boundary) ? ground.id : null;
    await enqueue(
      saved
        ? edit(id, saved, values, groundId)
        : creation(id, values, groundId, accountId),
    );
    await saveDraft(null);
    // A filter must not hide what was just made.
    if (values.type !== saved?.type) dispatch(markerFilterCleared());
    leave(text.saved);
  }

  async function remove(name: string): Promise<void> {
    await enqueue(deletion({ id, name }));
    await giveUp();
    leave(text.deleted);
  }

  return (
    <Form
      form={form}
      onSubmit={save}
      unsaved={unsaved}
      onDiscard={() => void giveUp()}
      removal={
        saved
          ? {
              label: text.deleteLabel,
              title: text.deleteTitle,
              message: text.deleteMessage(saved.name),
              run: () => remove(saved.name),
            }
          : undefined
      }
    >
      {onStartAgain && (
        <Notice
          message={text.restored}
          action={{ label: text.startAgain, onPress: () => void startAgain() }}
        />
      )}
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
            autoLocate={!saved}
          />
        )}
      />
      <TextField
        control={control}
        name="notes"
        label={text.notes}
        limit={markerLimits.notes}
        multiline
      />
      <Controller
        control={control}
        name="photo_ids"
        render={({ field, fieldState }) => (
          <PhotoField
            kind="markers"
            recordId={id}
            value={field.value}
            onChange={field.onChange}
            savedIds={saved?.photo_ids}
            error={fieldState.error?.message}
            onBeforePick={() => saveDraft({ id, saved, values: getValues() })}
            onBusyChange={setPhotosBusy}
          />
        )}
      />
      <NumberField
        control={control}
        name="check_interval_days"
        label={text.interval}
        hint={text.intervalHint}
      />
    </Form>
  );
}
