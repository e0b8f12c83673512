import { useRef, useState, type ReactElement } from 'react';
import { ConfirmHost } from './confirm';
import { SheetFrame, type SheetProps } from './SheetFrame';

export { confirm, type Question } from './confirm';
export type { SheetProps };

/** Keep it mounted and switch `visible`, so that it can slide away. */
export function Sheet({ children, ...frame }: SheetProps): ReactElement {
  return (
    <SheetFrame {...frame}>
      {children}
      {frame.visible && <ConfirmHost />}
    </SheetFrame>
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
