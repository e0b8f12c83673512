import { cellsOf, markParagraph, type Query } from '@hunting/core/documents';
import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { MarkedText } from '../../../components/documents/MarkedText';
import { styles } from './styles';

const HEADING_SCALE = 0.8;

interface Props {
  row: string;
  query: Query | null;
  size: Required<Pick<TextStyle, 'fontSize' | 'lineHeight'>>;
}

/** Each cell stands under its own heading, so a row wraps to any width and reads aloud in order. */
export function TableRow({ row, query, size }: Props): ReactElement {
  const small = {
    fontSize: size.fontSize * HEADING_SCALE,
    lineHeight: size.lineHeight * HEADING_SCALE,
  };
  return (
    <View role="list" testID="table-row" style={styles.tableRow}>
      {cellsOf(row).map(({ heading, text }, index) => (
        <View key={index} role="listitem" style={styles.cell}>
          {heading !== '' && (
            <MarkedText
              variant="label"
              tone="brand"
              style={small}
              {...markParagraph(heading, query)}
            />
          )}
          <MarkedText selectable style={size} {...markParagraph(text, query)} />
        </View>
      ))}
    </View>
  );
}
