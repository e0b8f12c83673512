import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { confirmDiscard, ConfirmHost } from './confirm';
import { SheetFrame, type SheetProps } from './SheetFrame';

export { confirm, confirmDiscard, type Question } from './confirm';
export type { SheetProps };

type Mark = (unsaved?: { inDoubt: boolean }) => void;

const MarkUnsaved = createContext<Mark>(() => undefined);

/** For a sheet's content: while this holds, dismissing the sheet asks first. */
export function useUnsavedInSheet(unsaved: boolean, inDoubt = false): void {
  const mark = use(MarkUnsaved);
  useEffect(() => {
    if (unsaved) mark({ inDoubt });
    return () => mark(undefined);
  }, [mark, unsaved, inDoubt]);
}

/** Keep it mounted and switch `visible`, so that it can slide away. */
export function Sheet({
  children,
  onClose,
  ...frame
}: SheetProps): ReactElement {
  const [unsaved, setUnsaved] = useState<{ inDoubt: boolean }>();
  const askThenClose = (): void =>
    void confirmDiscard(unsaved?.inDoubt).then(
      (discard) => discard && onClose(),
    );
  return (
    <MarkUnsaved value={setUnsaved}>
      <SheetFrame {...frame} onClose={unsaved ? askThenClose : onClose}>
        {children}
        {frame.visible && <ConfirmHost />}
      </SheetFrame>
    </MarkUnsaved>
  );
}

export interface SheetControl {
  open: () => void;
  close: () => void;
  /** Closes, and acts once the sheet has gone: for pickers and the share sheet. */
  closeThen: (action: () => void) => void;
  props: Required<Pick<SheetProps, 'visible' | 'onClose' | 'onHidden'>>;
}

export function useSheet(): SheetControl {
  const [visible, setVisible] = useState(false);
  const next = useRef<() => void>(undefined);
  const close = (): void => setVisible(false);
  return {
    open: () => setVisible(true),
    close,
    closeThen: (action) => {
      next.current = action;
      close();
    },
    props: {
      visible,
      onClose: close,
      onHidden: () => {
        const action = next.current;
        next.current = undefined;
        action?.();
      },
    },
  };
}
