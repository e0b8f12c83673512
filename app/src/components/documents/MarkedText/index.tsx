import type { MarkedText as Marked } from '@hunting/core/documents';
import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { Text as Span } from 'react-native';
import { Text } from '../../ui';
import { styles } from './styles';

type Props = Marked & Omit<ComponentProps<typeof Text>, 'children'>;

export function MarkedText({ text, marks, ...rest }: Props): ReactElement {
  return (
    <Text {...rest}>
      {marks.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(marks[index - 1]?.end ?? 0, start)}
          <Span style={styles.mark}>{text.slice(start, end)}</Span>
        </Fragment>
      ))}
      {text.slice(marks[marks.length - 1]?.end ?? 0)}
    </Text>
  );
}
