import { type Boundary, formatDistance } from '@hunting/core/geometry';
import type { ShapeNotes } from '@hunting/core/grounds';
import type { ReactElement } from 'react';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { Card, Icon, Row, Stack, Text, Touchable } from '../../ui';
import { Outline } from './Outline';
import { styles } from './styles';

export function describeNotes({
  repaired,
  gap_m,
  rows,
  name_cut,
  apart_m,
  other_names = [],
  rows_skipped,
}: ShapeNotes): string[] {
  const words = strings.grounds.file;
  return [
    repaired && words.repaired,
    rows > 1 && words.rows(rows),
    apart_m !== undefined && words.apart(formatDistance(apart_m)),
    other_names.length > 0 && words.otherNames(other_names),
    rows_skipped !== undefined && words.rowsSkipped(rows_skipped),
    name_cut && words.nameCut,
    gap_m !== null && words.gap(formatDistance(gap_m)),
  ].filter((note) => note !== false);
}

interface Props {
  name: string;
  code: string | null;
  area: string;
  boundary: Boundary | null;
  notes: string[];
  /** Makes the card a checkbox. */
  tick?: { label: string; ticked: boolean; onPress: () => void };
}

export function GroundCard({
  name,
  code,
  area,
  boundary,
  notes,
  tick,
}: Props): ReactElement {
  const details = code ? [code, area] : [area];
  const content = (
    <>
      <Row gap="md">
        {boundary && <Outline boundary={boundary} />}
        <Stack grow gap="xs">
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{details.join('\n')}</Text>
        </Stack>
        {tick && (
          <Icon
            size={28}
            name={tick.ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={tick.ticked ? colors.primary : colors.muted}
          />
        )}
      </Row>
      {notes.length > 0 && (
        <Text variant="caption" tone="warning">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
  return (
    <Card flush>
      {tick ? (
        <Touchable
          role="checkbox"
          aria-label={tick.label}
          aria-checked={tick.ticked}
          accessibilityHint={[...details, ...notes].join(' ')}
          onPress={tick.onPress}
          style={styles.card}
        >
          {content}
        </Touchable>
      ) : (
        <Stack style={styles.card}>{content}</Stack>
      )}
    </Card>
  );
}
