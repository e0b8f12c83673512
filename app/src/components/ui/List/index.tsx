import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EmptyStateProps } from '../EmptyState';
import { Placeholder } from '../ErrorState';
import { Page, pullToRefresh, type PageProps } from '../Screen/Page';
import { styles as pageStyles } from '../Screen/styles';
import { Text } from '../Text';
import { ListCell } from './ListCell';
import { styles } from './styles';

export interface Section<Item> {
  title: string;
  items: readonly Item[];
}

type Line<Item> = { key: string; title: string } | { key: string; item: Item };

interface Props<Item>
  extends PageProps, Pick<FlashListProps<Item>, 'extraData'> {
  /** Give `items` or `sections`. A section with no items is left out. */
  items?: readonly Item[];
  sections?: readonly Section<Item>[];
  renderItem: (item: Item) => ReactElement | null;
  empty: EmptyStateProps;
  skeleton?: ReactElement;
  /** Scrolls with the items, above them. */
  header?: ReactNode;
  /** Scrolls with the items, below them. */
  after?: ReactNode;
}

// FlashList would otherwise hold its place and hide a record added at the top.
const keepScrollOffset = { disabled: true };

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="label" style={styles.sectionTitle}>
      {title}
    </Text>
  );
}

/** A whole screen of cards, with its loading, empty, error and offline states. */
export function List<Item extends { id: string }>({
  items,
  sections,
  renderItem,
  empty,
  skeleton,
  header,
  after,
  extraData,
  ...page
}: Props<Item>): ReactElement {
  const lines = useMemo((): Line<Item>[] => {
    const linesOf = (group: readonly Item[], prefix = ''): Line<Item>[] =>
      group.map((item) => ({ key: prefix + item.id, item }));
    if (!sections) return linesOf(items ?? []);
    return sections
      .filter((section) => section.items.length > 0)
      .flatMap(({ title, items: group }) => [
        { key: title, title },
        ...linesOf(group, title),
      ]);
  }, [items, sections]);

  const cell = [page.wide ? pageStyles.wide : pageStyles.readable, styles.cell];
  return (
    <Page {...page}>
      <FlashList
        CellRendererComponent={ListCell}
        data={lines}
        extraData={extraData}
        keyExtractor={(line) => line.key}
        getItemType={(line) => ('title' in line ? 'title' : 'item')}
        renderItem={({ item: line }) => (
          <View style={cell}>
            {'title' in line ? (
              <SectionTitle title={line.title} />
            ) : (
              renderItem(line.item)
            )}
          </View>
        )}
        ListHeaderComponent={header ? <View style={cell}>{header}</View> : null}
        ListFooterComponent={after ? <View style={cell}>{after}</View> : null}
        ListEmptyComponent={
          <View style={cell}>
            <Placeholder
              source={page.source}
              empty={empty}
              skeleton={skeleton}
            />
          </View>
        }
        onEndReached={page.source?.loadMore}
        refreshControl={pullToRefresh(page.source)}
        maintainVisibleContentPosition={keepScrollOffset}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={
          page.action ? pageStyles.clearOfAction : styles.content
        }
      />
    </Page>
  );
}
