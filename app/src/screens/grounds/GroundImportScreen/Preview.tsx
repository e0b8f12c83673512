import type {
  GroundPreview,
  GroundSummary,
  PreviewedGround,
} from '@hunting/core/grounds';
import { useMemo, useState, type ReactElement } from 'react';
import {
  describeNotes,
  FileCard,
  GroundCard,
} from '../../../components/grounds/GroundFile';
import { GroundsMap } from '../../../components/grounds/GroundsMap';
import type { MapArea } from '../../../components/map/MapView';
import {
  ImportButton,
  type MapFile,
  useTicks,
} from '../../../components/mapFiles';
import { Button, List, Row, Stack, Text } from '../../../components/ui';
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

function duplicateKey({
  name,
  area_ha,
}: PreviewedGround | GroundSummary): string {
  return `${area_ha.toFixed(2)} ${name}`;
}

export function Preview({ preview, reading, known }: Props): ReactElement {
  const words = strings.grounds.import;
  const { add } = useGroundActions();

  const [rows] = useState(() => {
    const own = new Set(
      known
        .filter((ground) => ground.owner_profile_id !== null)
        .map(duplicateKey),
    );
    return preview.items.map((ground, index) => ({
      id: String(index),
      ground,
      isDuplicate: own.has(duplicateKey(ground)),
    }));
  });
  const { ticked, toggle, set } = useTicks(
    rows
      .filter(
        ({ ground, isDuplicate }) => !isDuplicate && ground.gap_m === null,
      )
      .map(({ id }) => id),
  );

  const areas = useMemo(
    () =>
      rows.slice(0, MOST_SHAPES_ON_MAP).map(({ id, ground }): MapArea => ({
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
          <FileCard reading={reading} report={preview} />
          {rows.length > 0 && (
            <Row wrap justify="space-between">
              <Text role="heading" variant="title">
                {words.found(rows.length)}
              </Text>
              {rows.length > 1 && (
                <Button
                  variant="text"
                  label={ticked.size > 0 ? words.tickNone : words.tickAll}
                  onPress={() =>
                    set(ticked.size > 0 ? [] : rows.map(({ id }) => id))
                  }
                />
              )}
            </Row>
          )}
        </Stack>
      }
      renderItem={({ id, ground, isDuplicate }) => (
        <GroundCard
          name={ground.name}
          code={ground.registry_code}
          area={strings.grounds.hectares(ground.area_ha)}
          boundary={ground.boundary}
          notes={[
            ...describeNotes(ground),
            ...(ground.gap_m === null ? [] : [words.confirmGap]),
            ...(isDuplicate ? [words.alreadySaved] : []),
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
