import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '../../theme/libraryThemes';
import { ConfirmHost } from './Sheet/confirm';
import { ToastHost } from './ToastHost';

/** The theme, and the places where questions and toasts appear. */
export function KitProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <PaperProvider theme={paperTheme}>
      <ConfirmHost />
      {children}
      <ToastHost />
    </PaperProvider>
  );
}
