import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Placeholder, type PlaceholderProps } from '../ErrorState';
import { FieldScroller } from '../FieldScroller';
import { Page, pullToRefresh, type PageProps } from './Page';
import { styles } from './styles';

export interface ScreenFrameProps extends PageProps {
  /** False for content that fills the screen and scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A padded, scrolling column that spaces its children. The navigator handles the insets. */
export function Screen({
  scroll = true,
  children,
  ...page
}: ScreenFrameProps): ReactElement {
  const column = page.wide ? styles.wide : styles.readable;
  return (
    <Page {...page}>
      {scroll ? (
        <FieldScroller
          tabIndex={0}
          refreshControl={pullToRefresh(page.source)}
          contentContainerStyle={[
            column,
            styles.content,
            page.action && styles.clearOfAction,
          ]}
        >
          {children}
        </FieldScroller>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
    </Page>
  );
}

/** A record's screen while the record is loading, cannot be loaded or is gone. */
export function PlaceholderScreen(props: PlaceholderProps): ReactElement {
  return (
    <Screen source={props.source}>
      <Placeholder {...props} />
    </Screen>
  );
}
