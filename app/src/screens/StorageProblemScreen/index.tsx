import type { ReactElement } from 'react';
import { EmptyState, Header, Screen } from '../../components/ui';
import type { StorageProblem } from '../../context';
import { strings } from '../../i18n';

interface Props {
  problem: StorageProblem;
  onRetry: () => void;
}

export function StorageProblemScreen({ problem, onRetry }: Props): ReactElement {
  return (
    <>
      <Header title={strings.common.appName} />
      <Screen>
        <EmptyState illustration="error" {...strings.common.storageProblems[problem]} action={{ label: strings.common.retry, onPress: onRetry }} />
      </Screen>
    </>
  );
}
