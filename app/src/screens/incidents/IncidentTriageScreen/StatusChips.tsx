import {
  incidentStatuses,
  triageCountsSchema,
  type IncidentStatus,
  type TriageFilter,
} from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { TRIAGE_PATH } from '../../../api/resources/incidents';
import { Chips } from '../../../components/ui';
import { useLiveRecord } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';

const { triage } = strings.incidents;

function useCounts(
  query: TriageFilter,
): Record<IncidentStatus, number> | undefined {
  return useLiveRecord({
    path: `${TRIAGE_PATH}/counts`,
    query,
    schema: triageCountsSchema,
  }).record;
}

export function useSubmittedCount(): number {
  return useCounts({})?.submitted ?? 0;
}

interface Props {
  query: TriageFilter;
  onChange: (status: IncidentStatus | undefined) => void;
}

export function StatusChips({
  query: { status, ...others },
  onChange,
}: Props): ReactElement {
  const counts = useCounts(others);
  const total =
    counts && Object.values(counts).reduce((sum, count) => sum + count);
  return (
    <Chips<IncidentStatus | 'all'>
      label={triage.status}
      options={[
        { value: 'all', label: triage.withCount(strings.common.all, total) },
        ...incidentStatuses.map((value) => ({
          value,
          label: triage.withCount(
            strings.shared.incidentStatus[value],
            counts?.[value],
          ),
        })),
      ]}
      value={status ?? 'all'}
      onChange={(value) => onChange(value === 'all' ? undefined : value)}
    />
  );
}
