import { snippetOf, type Query } from '@hunting/core/documents';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RecognisedBadge } from '../../../components/documents/DocumentSummary/RecognisedBadge';
import { MarkedText } from '../../../components/documents/MarkedText';
import {
  IconButton,
  Row,
  SearchBar,
  Stack,
  Text,
} from '../../../components/ui';
import { strings } from '../../../i18n';
import { styles } from './styles';

/** Short enough that the marked words stay within the two lines shown. */
const SNIPPET_LEAD = 20;
/** A table's row needs room for its headings. */
const ROW_LINES = 6;

interface Props {
  typed: string;
  onType: (typed: string) => void;
  query: Query | null;
  hits?: number[];
  page: number;
  /** Given over a PDF page, in which a phone's viewer cannot mark the words. */
  pageText?: string;
  recognised: boolean;
  goTo: (page: number) => void;
}

export function FindBar({
  typed,
  onType,
  query,
  hits,
  page,
  pageText,
  recognised,
  goTo,
}: Props): ReactElement {
  const { viewer } = strings.documents;
  const position = (hits?.indexOf(page) ?? -1) + 1;
  const snippet = useMemo(
    () =>
      query && pageText && position > 0
        ? snippetOf(pageText, query, SNIPPET_LEAD)
        : null,
    [query, pageText, position],
  );
  const pages = hits ?? [];
  const next = pages.find((hit) => hit > page) ?? pages[0];
  const previous =
    pages.filter((hit) => hit < page).pop() ?? pages[pages.length - 1];
  const step = (to?: number) => (): void => goTo(to ?? page);
  return (
    <View style={styles.findBar}>
      <View style={styles.column}>
        <SearchBar
          autoFocus={typed === ''}
          label={viewer.find}
          value={typed}
          onChangeText={onType}
          onSubmitEditing={step(next)}
        />
        <Row gap="xs" style={styles.findResult}>
          <Stack grow gap="xs">
            {query && hits && (
              <Text role="status" variant="label" maxFontSizeMultiplier={1.5}>
                {hits.length > 0
                  ? viewer.hit(position, hits.length)
                  : viewer.noHits}
              </Text>
            )}
            {snippet && recognised && <RecognisedBadge />}
            {snippet && (
              <MarkedText
                variant="caption"
                numberOfLines={snippet.isRow ? ROW_LINES : 2}
                maxFontSizeMultiplier={1.5}
                text={snippet.text}
                marks={snippet.marks}
              />
            )}
          </Stack>
          <IconButton
            icon="chevron-up"
            label={viewer.previousHit}
            disabled={!previous}
            onPress={step(previous)}
          />
          <IconButton
            icon="chevron-down"
            label={viewer.nextHit}
            disabled={!next}
            onPress={step(next)}
          />
        </Row>
      </View>
    </View>
  );
}
