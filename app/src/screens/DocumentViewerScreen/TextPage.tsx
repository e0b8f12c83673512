import {
  bestParagraph,
  markParagraph,
  type Query,
} from '@hunting/core/documents';
import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { MarkedText } from '../../components/MarkedText';
import { Notice } from '../../components/ui';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { styles } from './styles';

const FONT_SIZE = 18;
const LEADING = 1.5;

interface Props {
  text: string;
  query: Query | null;
  scale: number;
}

/** One page as flowing text. Give it a new key for each page and search. */
export function TextPage({ text, query, scale }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { paragraphs, found } = useMemo(() => {
    const written = text.split('\n');
    return {
      paragraphs: written.map((paragraph) => markParagraph(paragraph, query)),
      found: query ? bestParagraph(written, query) : 0,
    };
  }, [text, query]);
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
      {text === '' ? (
        <Notice
          icon="image-outline"
          message={strings.regulations.viewer.noText}
        />
      ) : (
        paragraphs.map((paragraph, index) => (
          <View
            key={index}
            onLayout={index > 0 && index === found ? reveal : undefined}
          >
            <MarkedText selectable style={size} {...paragraph} />
          </View>
        ))
      )}
    </ScrollView>
  );
}
