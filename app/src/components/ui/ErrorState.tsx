import type { ReactElement } from 'react';
import { isUnreachable } from '../../api/transport/failure';
import { failureMessage } from '../../api/transport/failureMessage';
import { strings } from '../../i18n';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import type { Source } from './source';
import { SkeletonCards } from './Skeleton';

interface Props {
  failure?: unknown;
  onRetry: () => unknown;
  compact?: boolean;
}

export function ErrorState({ failure, onRetry, compact }: Props): ReactElement {
  const offline = !failure || isUnreachable(failure);
  return (
    <EmptyState
      compact={compact}
      illustration={offline ? 'offline' : 'error'}
      title={strings.common.loadFailed}
      message={
        offline ? strings.common.checkConnection : failureMessage(failure)
      }
      action={{
        label: strings.common.retry,
        icon: 'refresh',
        onPress: onRetry,
      }}
    />
  );
}

export interface PlaceholderProps {
  source?: Source;
  /** By default it says that the record is gone. */
  empty?: EmptyStateProps;
  skeleton?: ReactElement;
}

/** What stands in for missing content: a skeleton, the failure, or the empty state. */
export function Placeholder({
  source,
  empty = { title: strings.common.notFound },
  skeleton,
}: PlaceholderProps): ReactElement {
  if (source?.loading) return skeleton ?? <SkeletonCards />;
  const neverLoaded =
    source && !source.fetchedAt && (source.failure || source.offline);
  return neverLoaded ? (
    <ErrorState
      failure={source.failure}
      onRetry={source.refresh}
      compact={empty.compact}
    />
  ) : (
    <EmptyState {...empty} />
  );
}
