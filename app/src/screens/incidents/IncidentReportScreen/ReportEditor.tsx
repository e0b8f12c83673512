import { useEffect, useRef, type ReactElement } from 'react';
import { discardPhotos } from '../../../api/storage/images';
import { Form, useZodForm } from '../../../components/form';
import { confirm, Notice, toast } from '../../../components/ui';
import { useSession } from '../../../context';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useReopenAfterKill, type Draft } from '../../../hooks/data/useDraft';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { ReportFields } from './ReportFields';
import {
  creation,
  isBlank,
  reportFormSchema,
  revision,
  type Report,
  type ReportDraft,
} from './reportForm';

const { report } = strings.incidents;

interface Props {
  start: ReportDraft;
  /** `start` holds work from an earlier visit. */
  resumed: boolean;
  draft: Draft<ReportDraft>;
  onStartAgain?: () => void;
}

/** The form for a new report or, with `start.before`, for an edit. It saves its draft at each change. */
export function ReportEditor({
  start,
  resumed,
  draft,
  onStartAgain,
}: Props): ReactElement {
  const { id, before } = start;
  const navigation = useAppNavigation();
  const { accountId } = useSession();
  const enqueue = useEnqueue();
  const form = useZodForm(reportFormSchema, start.values);
  const preparingPhoto = useRef(false);
  const closed = useRef(false);
  const pickerOpened = useRef(false);
  const changed = form.formState.isDirty || resumed;
  useReopenAfterKill();

  const keep = useStableHandler(async () => {
    if (!closed.current)
      await draft.save({ id, before, values: form.getValues() });
  });
  const keepUnlessBlank = useStableHandler(() => {
    if (closed.current) return;
    // A photo that the camera still holds can only rejoin a draft that exists.
    const blank = isBlank(form.getValues()) && !pickerOpened.current;
    void (blank ? draft.save(null) : keep());
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: keepUnlessBlank,
      }),
    [form, keepUnlessBlank],
  );

  const onLeft = useStableHandler(() => {
    if (closed.current) return;
    if (before ? !changed : isBlank(form.getValues())) void draft.save(null);
    else if (!before && !draft.unsaved)
      toast.info(report.draftKept, report.draftKeptDetail);
  });
  useEffect(
    () => navigation.addListener('beforeRemove', onLeft),
    [navigation, onLeft],
  );

  async function discard(): Promise<void> {
    closed.current = true;
    const added = form
      .getValues('photo_ids')
      .filter((photo) => !before?.photo_ids.includes(photo));
    await draft.save(null);
    if (accountId !== null) await discardPhotos(accountId, added);
  }

  async function startAgain(): Promise<void> {
    const agreed = await confirm({
      title: report.startAgainTitle,
      message: report.startAgainMessage,
      confirmLabel: strings.common.discard,
      destructive: true,
    });
    if (!agreed) return;
    await discard();
    onStartAgain?.();
  }

  async function submit(values: Report): Promise<void> {
    if (preparingPhoto.current) throw new Error(report.photosPreparing);
    await enqueue(before ? revision(id, before, values) : creation(id, values));
    closed.current = true;
    await draft.save(null);
    if (before) {
      toast.success(report.changesSaved);
      navigation.goBack();
    } else {
      toast.success(report.saved);
      navigation.replace('IncidentDetail', { id });
    }
  }

  return (
    <Form
      form={form}
      onSubmit={submit}
      submitLabel={before ? strings.common.save : report.submit}
      submitIcon={before ? undefined : 'send'}
      unsaved={before ? changed : draft.unsaved}
      onDiscard={() => void discard()}
      footer={
        draft.unsaved && (
          <Notice tone="warning" message={report.draftNotSaved} />
        )
      }
    >
      {resumed && !before && (
        <Notice
          icon="pencil-outline"
          title={report.draftTitle}
          message={report.draftMessage}
          action={{
            label: report.startAgain,
            onPress: () => void startAgain(),
          }}
        />
      )}
      <ReportFields
        id={id}
        control={form.control}
        photoField={{
          savedIds: before?.photo_ids,
          onBeforePick: () => {
            pickerOpened.current = true;
            return keep();
          },
          onBusyChange: (busy) => (preparingPhoto.current = busy),
        }}
      />
    </Form>
  );
}
