import {
  bestParagraph,
  isRow,
  markParagraph,
  type Query,
} from '@hunting/core/documents';
import { foldText } from '@hunting/core/text';
import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { MarkedText } from '../../../components/documents/MarkedText';
import { Notice } from '../../../components/ui';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme';
import { styles } from './styles';
import { TableRow } from './TableRow';

const FONT_SIZE = 18;
const LEADING = 1.5;
const LONGEST_HEADING = 200;
const HEADING = { role: 'heading', variant: 'title' } as const;

interface Props {
  text: string;
  /** The titles that the table of contents has for this page. */
  headings: string[];
  recognised: boolean;
  query: Query | null;
  scale: number;
}

/** One page as flowing text. Give it a new key for each page and search. */
export function TextPage({
  text,
  headings,
  recognised,
  query,
  scale,
}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { paragraphs, found } = useMemo(() => {
    const written = text.split('\n');
    return {
      paragraphs: written.map((line) =>
        isRow(line) ? line : markParagraph(line, query),
      ),
      found: query ? bestParagraph(written, query) : 0,
    };
  }, [text, query]);
  const titles = new Set(headings.map(foldText));
  const isHeading = (paragraph: string): boolean =>
    paragraph.length < LONGEST_HEADING && titles.has(foldText(paragraph));
  const size = {
    fontSize: FONT_SIZE * scale,
    lineHeight: FONT_SIZE * scale * LEADING,
  };
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.xxl,
      animated: false,
    });

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      style={styles.textPage}
      contentContainerStyle={[styles.column, styles.paragraphs]}
    >
      {recognised && text !== '' && (
        <Notice icon="ocr" message={strings.documents.viewer.recognised} />
      )}
      {text === '' ? (
        <Notice
          icon="image-outline"
          message={strings.documents.viewer.noText}
        />
      ) : (
        paragraphs.map((paragraph, index) => (
          <View
            key={index}
            onLayout={index > 0 && index === found ? reveal : undefined}
          >
            {typeof paragraph === 'string' ? (
              <TableRow row={paragraph} query={query} size={size} />
            ) : (
              <MarkedText
                selectable
                style={size}
                {...(isHeading(paragraph.text) && HEADING)}
                {...paragraph}
              />
            )}
          </View>
        ))
      )}
    </ScrollView>
  );
}
