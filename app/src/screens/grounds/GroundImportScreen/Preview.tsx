import { boxOf } from '@hunting/core/geometry';
import {
  type GroundPreview,
  type GroundSummary,
  type GroundTwin,
  isInDoubt,
  twinsOfGrounds,
} from '@hunting/core/grounds';
import { useMemo, useState, type ReactElement } from 'react';
import {
  describeNotes,
  GroundCard,
  GroundFileCard,
} from '../../../components/grounds/GroundFile';
import { GroundsMap } from '../../../components/grounds/GroundsMap';
import type { MapArea } from '../../../components/map/MapView';
import {
  ImportButton,
  type MapFile,
  TickAllRow,
  useTicks,
} from '../../../components/mapFiles';
import { List, Notice, Stack, Text } from '../../../components/ui';
import { useGroundActions } from '../../../hooks/grounds/useGrounds';
import { strings } from '../../../i18n';

/** A phone's map slows down past this many shapes. Each has its thumbnail in the list. */
const MOST_SHAPES_ON_MAP = 150;

interface Props {
  preview: GroundPreview;
  reading: MapFile<GroundPreview>;
  /** The grounds that the member has already. */
  known: GroundSummary[];
}

function describeTwin({ name, isSaved, isNamesake }: GroundTwin): string {
  const words = strings.grounds.import;
  if (!isNamesake) return words.sameShape(name);
  return isSaved ? words.alreadySaved : words.repeated;
}

export function Preview({ preview, reading, known }: Props): ReactElement {
  const words = strings.grounds.import;
  const { add } = useGroundActions();

  const [rows] = useState(() => {
    const twins = twinsOfGrounds(
      preview.items.map((ground) => ({
        ...ground,
        bbox: boxOf(ground.boundary),
      })),
      known.filter((ground) => ground.owner_profile_id !== null),
    );
    const all = preview.items.map((ground, index) => ({
      id: String(index),
      ground,
      twin: twins[index],
    }));
    return [
      ...all.filter(({ twin }) => !twin?.isNamesake),
      ...all.filter(({ twin }) => twin?.isNamesake),
    ];
  });
  const twinCount = rows.filter(({ twin }) => twin?.isNamesake).length;
  const ticks = useTicks(
    rows
      .filter(({ ground, twin }) => !twin?.isNamesake && !isInDoubt(ground))
      .map(({ id }) => id),
  );
  const { ticked, toggle } = ticks;

  const areas = useMemo(
    () =>
      // Twins come last in the list, and must not cover the grounds that they repeat.
      rows
        .slice(0, MOST_SHAPES_ON_MAP)
        .reverse()
        .map(({ id, ground }): MapArea => ({
          id,
          boundary: ground.boundary,
          tone: ticked.has(id) ? 'ground' : 'muted',
        })),
    [rows, ticked],
  );

  async function save(): Promise<string> {
    await add(
      rows.filter(({ id }) => ticked.has(id)).map(({ ground }) => ground),
    );
    return words.saved(ticked.size);
  }

  return (
    <List
      items={rows}
      extraData={ticked}
      empty={{
        compact: true,
        illustration: 'search',
        title: words.nothing,
        message: words.nothingHint,
      }}
      header={
        <Stack>
          {areas.length > 0 && <GroundsMap label={words.map} areas={areas} />}
          {rows.length > areas.length && (
            <Text variant="caption">{words.partlyOnMap(areas.length)}</Text>
          )}
          <GroundFileCard reading={reading} report={preview} />
          {twinCount > 0 && <Notice message={words.twins(twinCount)} />}
          {rows.length > 0 && (
            <TickAllRow
              title={words.found(rows.length)}
              ticks={ticks}
              all={rows.map(({ id }) => id)}
            />
          )}
        </Stack>
      }
      renderItem={({ id, ground, twin }) => (
        <GroundCard
          name={ground.name}
          code={ground.registry_code}
          area={strings.grounds.hectares(ground.area_ha)}
          boundary={ground.boundary}
          notes={[
            ...describeNotes(ground),
            ...(ground.gap_m === null ? [] : [words.confirmGap]),
            ...(ground.apart_m === undefined ? [] : [words.keepApart]),
            ...(twin ? [describeTwin(twin)] : []),
          ]}
          tick={{
            label: ground.name,
            ticked: ticked.has(id),
            onPress: () => toggle(id),
          }}
        />
      )}
      footer={
        rows.length > 0 && (
          <ImportButton
            label={words.save(ticked.size)}
            disabled={ticked.size === 0}
            onImport={save}
          />
        )
      }
    />
  );
}
