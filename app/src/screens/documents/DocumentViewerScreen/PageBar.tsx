import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text, Touchable, Row } from '../../../components/ui';
import { strings } from '../../../i18n';
import { styles } from './styles';

interface Props {
  page: number;
  pages: number;
  bookmarked: boolean;
  asText: boolean;
  goTo: (page: number) => void;
  onContents: () => void;
  onPosition: () => void;
  onBookmark: () => void;
  onSwitchView: () => void;
}

export function PageBar({
  page,
  pages,
  bookmarked,
  asText,
  goTo,
  ...on
}: Props): ReactElement {
  const { viewer } = strings.documents;
  return (
    <View style={styles.pageBar}>
      <Row style={[styles.column, styles.pageButtons]}>
        <IconButton
          icon="format-list-bulleted"
          label={viewer.contentsAndBookmarks}
          onPress={on.onContents}
        />
        <IconButton
          icon="chevron-left"
          label={viewer.previousPage}
          disabled={page <= 1}
          onPress={() => goTo(page - 1)}
        />
        <Touchable
          aria-label={viewer.positionLabel(page, pages)}
          style={styles.position}
          onPress={on.onPosition}
        >
          <Text
            centered
            variant="label"
            tone="brand"
            maxFontSizeMultiplier={1.4}
          >
            {viewer.position(page, pages)}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={viewer.nextPage}
          disabled={page >= pages}
          onPress={() => goTo(page + 1)}
        />
        <IconButton
          icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
          label={bookmarked ? viewer.removeBookmark : viewer.addBookmark}
          onPress={on.onBookmark}
        />
        <IconButton
          icon={asText ? 'file-pdf-box' : 'format-size'}
          label={asText ? viewer.pageView : viewer.textView}
          onPress={on.onSwitchView}
        />
      </Row>
    </View>
  );
}
