import type { OutlineEntry } from '@hunting/core/documents';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Chips,
  EmptyState,
  ListCell,
  Row,
  Sheet,
  Text,
  Touchable,
  type SheetControl,
} from '../../../components/ui';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme';
import { styles } from './styles';

const { viewer } = strings.documents;
const DEEPEST_INDENT = 4;
/** A list this short is all in view, or nearly. */
const ENTRIES_IN_VIEW = 10;

const TABS = [
  { value: 'contents', label: viewer.contents },
  { value: 'bookmarks', label: viewer.bookmarks },
] as const;

interface Props {
  sheet: SheetControl;
  outline: OutlineEntry[];
  bookmarks: number[];
  page: number;
  goTo: (page: number) => void;
}

/** The first entry that starts on a page, or else the one that runs into it. */
function entryAt(
  outline: OutlineEntry[],
  page: number,
): OutlineEntry | undefined {
  return (
    outline.find((entry) => entry.page === page) ??
    outline.filter((entry) => entry.page < page).pop()
  );
}

function Entries({
  sheet,
  outline,
  bookmarks,
  page,
  goTo,
}: Props): ReactElement {
  const [tab, setTab] = useState<'contents' | 'bookmarks'>(
    outline.length > 0 ? 'contents' : 'bookmarks',
  );
  const contents = tab === 'contents';
  const entries = contents
    ? outline
    : bookmarks.map((marked) => ({
        title:
          entryAt(outline, marked)?.title ?? strings.documents.page(marked),
        page: marked,
        depth: 0,
      }));
  const current = contents ? entryAt(outline, page) : undefined;
  const position = current ? outline.indexOf(current) : 0;

  const renderEntry = ({ item }: { item: OutlineEntry }): ReactElement => (
    <Touchable
      aria-label={`${item.title}, ${strings.documents.page(item.page)}`}
      style={[
        styles.entry,
        {
          paddingLeft: spacing.lg * (1 + Math.min(item.depth, DEEPEST_INDENT)),
        },
        item === current && styles.currentEntry,
      ]}
      onPress={() => {
        goTo(item.page);
        sheet.close();
      }}
    >
      <Row gap="md">
        <Text
          variant={item.depth === 0 ? 'strong' : 'body'}
          style={styles.fill}
        >
          {item.title}
        </Text>
        <Text variant="caption">{item.page}</Text>
      </Row>
    </Touchable>
  );

  return (
    <>
      <View style={styles.inset}>
        <Chips
          label={strings.documents.filter}
          options={TABS}
          value={tab}
          onChange={setTab}
        />
      </View>
      <FlashList
        CellRendererComponent={ListCell}
        key={tab}
        data={entries}
        renderItem={renderEntry}
        initialScrollIndex={
          position > ENTRIES_IN_VIEW ? position - 1 : undefined
        }
        ListEmptyComponent={
          <EmptyState
            compact
            illustration="documents"
            title={contents ? viewer.noContents : viewer.noBookmarks}
            message={contents ? undefined : viewer.noBookmarksHint}
          />
        }
      />
    </>
  );
}

export function ContentsSheet(props: Props): ReactElement {
  return (
    <Sheet
      tall
      flush
      title={viewer.contentsAndBookmarks}
      {...props.sheet.props}
    >
      <Entries {...props} />
    </Sheet>
  );
}
