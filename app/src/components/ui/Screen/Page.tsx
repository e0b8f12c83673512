import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, View, type RefreshControlProps } from 'react-native';
import { colors } from '../../../theme';
import { FloatingAction, type MainAction } from '../FloatingAction';
import { KeyboardAware } from '../KeyboardAware';
import type { Source } from '../source';
import { OfflineLabel } from '../OfflineLabel';
import { styles } from './styles';

export interface PageProps {
  /** Gives pull to refresh and the offline label. */
  source?: Source;
  /** For tables and side-by-side panes at a desk. */
  wide?: boolean;
  /** Stays above what scrolls: a search bar, chips. */
  toolbar?: ReactNode;
  /** Stays below what scrolls, and above the keyboard. */
  footer?: ReactNode;
  /** A floating button; the content ends clear of it. */
  action?: MainAction;
}

export function pullToRefresh(
  source?: Source,
): ReactElement<RefreshControlProps> | undefined {
  return (
    source && (
      <RefreshControl
        refreshing={source.refreshing ?? false}
        onRefresh={() => void source.refresh()}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    )
  );
}

/** What `Screen` and `List` have around their scrolling part. */
export function Page({
  source,
  wide,
  toolbar,
  footer,
  action,
  children,
}: PageProps & { children: ReactNode }): ReactElement {
  const column = wide ? styles.wide : styles.readable;
  return (
    <KeyboardAware>
      {source && (
        <OfflineLabel offline={source.offline} fetchedAt={source.fetchedAt} />
      )}
      {toolbar ? <View style={[column, styles.toolbar]}>{toolbar}</View> : null}
      <View style={styles.fill}>
        {children}
        {action && <FloatingAction {...action} />}
      </View>
      {footer ? (
        <View style={styles.footer}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAware>
  );
}
