import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../../components/ui';
import { strings } from '../../../i18n';
import { styles } from './styles';

interface Props {
  problem: keyof typeof strings.queue.problems;
  onRetry: () => void;
}

/** Stands in for the whole app, so it needs no provider. */
export function ProblemScreen({ problem, onRetry }: Props): ReactElement {
  return (
    <ScrollView
      role="main"
      style={styles.page}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        {...strings.queue.problems[problem]}
        illustration="error"
        action={
          problem === 'newer_format'
            ? undefined
            : { label: strings.common.retry, onPress: onRetry }
        }
      />
    </ScrollView>
  );
}
