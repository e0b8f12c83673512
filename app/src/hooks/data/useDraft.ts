import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useState } from 'react';
import {
  draftExistsKey,
  readDraft,
  writeDraft,
} from '../../api/storage/drafts';
import { useSession } from '../../context';
import { bestEffort } from '../../helpers/bestEffort';
import { watchForeground } from '../../helpers/foreground';
import { inTurn } from '../../helpers/inTurn';
import {
  navigationRef,
  openScreen,
  TAB_NAMES,
  type ScreenName,
  type ScreenParams,
} from '../../helpers/ui/navigation';

export interface DraftStorage<Value> {
  /** What the device held when the screen opened: undefined until it is read. */
  restored: Value | null | undefined;
  /** The read failed, which is not the same as there being no draft. */
  unreadable: boolean;
  reread: () => void;
  /** Null erases the draft. */
  save: (value: Value | null) => Promise<void>;
  /** A form that opens this draft meanwhile reads it only afterwards. */
  delayReadingUntil: (saved: Promise<unknown>) => void;
  /** The last save failed, so leaving would lose the work. */
  unsaved: boolean;
}

/** A form's work, kept on the device as it is typed. */
export function useDraft<Value>(name: string): DraftStorage<Value> {
  const accountId = useSession().accountId ?? '';
  const [unsaved, setUnsaved] = useState(false);
  const turn = `draft/${accountId}/${name}`;
  const { data, isError, refetch } = useQuery({
    queryKey: ['device', accountId, 'opened-draft', name, useId()],
    queryFn: () => inTurn(turn, () => readDraft<Value>(accountId, name)),
    staleTime: Infinity,
    gcTime: 0,
  });
  const save = useCallback(
    (value: Value | null) =>
      writeDraft(accountId, name, value).then(
        () => setUnsaved(false),
        () => setUnsaved(value !== null),
      ),
    [accountId, name],
  );
  return {
    restored: data,
    unreadable: isError,
    reread: () => void refetch(),
    save,
    delayReadingUntil: (saved) => void inTurn(turn, () => saved),
    unsaved,
  };
}

export function useHasDraft(name: string): boolean {
  const accountId = useSession().accountId ?? '';
  const { data } = useQuery({
    queryKey: draftExistsKey(accountId, name),
    queryFn: async () => (await readDraft(accountId, name)) !== null,
  });
  return data ?? false;
}

interface OpenForm {
  screen: ScreenName;
  params: ScreenParams[ScreenName];
  at: number;
}

const OPEN_FORM = 'open-form';
const REOPEN_WITHIN_MS = 60 * 60_000;

/** Android may kill the app behind the camera: the next start then returns to this screen. */
export function useReopenAfterKill(): void {
  const { accountId } = useSession();
  const { name: screen, params } = useRoute();
  useEffect(() => {
    if (accountId === null) return undefined;
    const note = (): void =>
      void bestEffort(
        writeDraft(accountId, OPEN_FORM, { screen, params, at: Date.now() }),
      );
    note();
    const stop = watchForeground(note);
    return () => {
      stop();
      void bestEffort(writeDraft(accountId, OPEN_FORM, null));
    };
  }, [accountId, screen, params]);
}

/** Mounted once at the root, for every form that calls `useReopenAfterKill`. */
export function ReopenInterruptedForm(): null {
  const { accountId } = useSession();
  useEffect(() => {
    if (accountId === null) return;
    void bestEffort(
      readDraft<OpenForm>(accountId, OPEN_FORM).then((form) => {
        // A link or a notification that started the app has already chosen a screen.
        const plainStart =
          navigationRef.getCurrentRoute()?.name === TAB_NAMES[0];
        if (form && plainStart && Date.now() - form.at < REOPEN_WITHIN_MS) {
          openScreen(form.screen, form.params);
        }
      }),
    );
  }, [accountId]);
  return null;
}
