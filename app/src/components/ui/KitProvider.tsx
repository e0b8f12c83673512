import type { ReactElement, ReactNode } from 'react';
import { MD3LightTheme, PaperProvider } from 'react-native-paper';
import { ConfirmHost } from './Sheet/confirm';
import { ToastHost } from './ToastHost';

/** What Paper's ripple needs, and the places where questions and toasts appear. */
export function KitProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <PaperProvider theme={MD3LightTheme}>
      <ConfirmHost />
      {children}
      <ToastHost />
    </PaperProvider>
  );
}
