import { incidentCategories, type TriageFilter } from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { DayInput, Select } from '../../../components/form';
import {
  Button,
  IconButton,
  Row,
  Sheet,
  Stack,
  useSheet,
} from '../../../components/ui';
import { categoryIcons } from '../../../constants/incidentLooks';
import { strings } from '../../../i18n';
import { GroundFilter, type NamedGround } from './GroundFilter';

const { triage } = strings.incidents;

export interface Filters extends Omit<TriageFilter, 'ground_id' | 'reference'> {
  ground?: NamedGround;
}

export const NO_FILTERS: Filters = {};

export function queryOf({ ground, ...others }: Filters): TriageFilter {
  return { ...others, ground_id: ground?.id };
}

interface Props {
  value: Filters;
  onChange: (filters: Filters) => void;
}

const categories = incidentCategories.map((value) => ({
  value,
  label: strings.shared.incidentCategory[value],
  icon: categoryIcons[value],
}));

function fields({ value, onChange }: Props): ReactElement[] {
  const day = (end: 'from' | 'to'): ReactElement => (
    <DayInput
      key={end}
      optional
      label={triage[end]}
      value={value[end] ?? ''}
      onChange={(picked) => onChange({ ...value, [end]: picked || undefined })}
    />
  );
  return [
    <Select
      key="category"
      label={triage.category}
      noneLabel={triage.anyCategory}
      options={categories}
      value={value.category}
      onChange={(category) =>
        onChange({ ...value, category: category ?? undefined })
      }
    />,
    <GroundFilter
      key="ground"
      value={value.ground}
      onChange={(ground) => onChange({ ...value, ground })}
    />,
    day('from'),
    day('to'),
  ];
}

/** At a desk, every filter is in view. */
export function FilterBar(props: Props): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {fields(props).map((field) => (
        <Stack key={field.key} grow>
          {field}
        </Stack>
      ))}
    </Row>
  );
}

/** On a phone, they are in a sheet. */
export function FilterButton({ value, onChange }: Props): ReactElement {
  const sheet = useSheet();
  const { status, ...inSheet } = value;
  const active = Object.values(inSheet).filter(Boolean).length;
  return (
    <>
      <IconButton
        variant={active > 0 ? 'filled' : 'tonal'}
        icon={active > 0 ? 'filter-check' : 'filter-outline'}
        label={triage.withCount(triage.filters, active || undefined)}
        onPress={sheet.open}
      />
      <Sheet
        title={triage.filters}
        {...sheet.props}
        footer={
          <>
            <Button label={triage.showResults} onPress={sheet.close} />
            {active > 0 && (
              <Button
                variant="text"
                label={triage.clearFilters}
                onPress={() => onChange({ status })}
              />
            )}
          </>
        }
      >
        {fields({ value, onChange })}
      </Sheet>
    </>
  );
}
