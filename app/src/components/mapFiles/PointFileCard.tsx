import type { PositionColumns } from '@hunting/core/markers';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { strings, translated } from '../../i18n';
import { Select } from '../form';
import { Notice } from '../ui';
import { FileCard } from './FileCard';
import type { MapFile } from './useMapFile';

const text = strings.mapFiles;

interface Props {
  report: ComponentProps<typeof FileCard>['report'] & {
    position?: PositionColumns | null;
  };
  reading: MapFile<unknown>;
}

function PositionPickers({
  position: { columns, lat_field, lon_field },
  reading,
}: Pick<Props, 'reading'> & { position: PositionColumns }): ReactElement {
  const [chosen, setChosen] = useState({ lat_field, lon_field });
  const pickers = [
    ['lat_field', 'lon_field', text.latColumn],
    ['lon_field', 'lat_field', text.lonColumn],
  ] as const;

  function choose(
    own: keyof typeof chosen,
    other: keyof typeof chosen,
    field: string | null,
  ): void {
    if (field === chosen[own]) return;
    const next = { ...chosen, [own]: field };
    // Taking the other's column swaps the two, and of two columns one choice settles both.
    if (next[other] === field) next[other] = chosen[own];
    if (columns.length === 2) {
      next[other] = columns.find((each) => each.field !== field)?.field ?? null;
    }
    setChosen(next);
    if (next.lat_field !== null && next.lon_field !== null) {
      reading.reread({ lat_field: next.lat_field, lon_field: next.lon_field });
    }
  }

  return (
    <>
      {pickers.map(([own, other, label]) => (
        <Select
          key={own}
          label={label}
          options={columns.map(({ field, example }) => ({
            value: field,
            label: text.column(field, example),
          }))}
          value={chosen[own]}
          onChange={(field) => choose(own, other, field)}
        />
      ))}
    </>
  );
}

/** The card of a file that may be a spreadsheet, whose positions are in two columns. */
export function PointFileCard({ report, reading }: Props): ReactElement {
  const { position } = report;
  return (
    <>
      {position?.question && (
        <Notice
          tone="warning"
          title={text.needsColumns}
          message={translated(position.question)}
        />
      )}
      <FileCard
        reading={reading}
        report={report}
        asks={Boolean(position?.question)}
        inUse={
          position
            ? text.positionInUse(position.lat_field, position.lon_field)
            : undefined
        }
      >
        {position && <PositionPickers position={position} reading={reading} />}
      </FileCard>
    </>
  );
}
