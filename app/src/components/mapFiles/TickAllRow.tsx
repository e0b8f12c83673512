import type { ReactElement } from 'react';
import { strings } from '../../i18n';
import { Button, Row, Text } from '../ui';
import type { Ticks } from './useTicks';

interface Props {
  title: string;
  ticks: Ticks<string>;
  all: string[];
}

/** The heading of what a file holds. */
export function TickAllRow({ title, ticks, all }: Props): ReactElement {
  const words = strings.mapFiles;
  const anyTicked = ticks.ticked.size > 0;
  return (
    <Row wrap justify="space-between">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {all.length > 1 && (
        <Button
          variant="text"
          label={anyTicked ? words.tickNone : words.tickAll}
          onPress={() => ticks.set(anyTicked ? [] : all)}
        />
      )}
    </Row>
  );
}
