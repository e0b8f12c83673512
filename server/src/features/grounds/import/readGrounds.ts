import {
  areaHectares,
  type PolygonRings,
  polygonsOf,
  vertexCount,
} from '@hunting/core/geometry';
import {
  type FileReport,
  GROUND_NAME_LENGTH,
  type ImportChoices,
  type PreviewedGround,
  REGISTRY_CODE_LENGTH,
  TRACK_GAP_METRES,
} from '@hunting/core/grounds';
import { limits } from '@hunting/core/limits';
import { readingOptions } from '@hunting/core/mapFiles';
import { cutTo } from '@hunting/core/text';
import { english } from '@hunting/core/words';
import { refusal } from '../../../errors/ApiError';
import { type MapFeature, readMapFile } from '../../../mapFiles';
import { serverWords } from '../../../words';
import { doubtsAbout } from './sharedCode';
import { cellOf, chooseColumns } from './columns';
import { outlinesOf, roundInPlace } from './outlines';
import { makeSound, type SoundBoundary, unite } from './repair';
import { encloseTrack, joinRows } from './tracks';

export interface GroundsInFile {
  /** `skipped` grows as `grounds` is read. */
  report: FileReport;
  /** How many times `grounds` will yield. */
  total: number;
  /** One at a time, so that a whole register is never in memory. Null for a skipped one. */
  grounds: Iterable<PreviewedGround | null>;
}

interface Row {
  feature: MapFeature;
  name: string;
  code: string;
  /** How the user finds this row in their file. */
  label: string;
}

type Shape = SoundBoundary & { gapMetres: number };

export async function readGrounds(
  bytes: Uint8Array,
  choices: ImportChoices,
  { needCodes = false } = {},
): Promise<GroundsInFile> {
  const { features, encoding } = await readMapFile(
    bytes,
    readingOptions(choices),
  );
  const areas = features.filter(({ hasPolygons }) => hasPolygons);
  const tracksCount = areas.length === 0;
  const columns = chooseColumns(tracksCount ? features : areas, choices);
  const report: FileReport = { ...columns, encoding, skipped: [] };

  const fileRows = features.map((feature, index) => {
    const name = cellOf(feature, columns.name_field);
    const code = cellOf(feature, columns.code_field);
    const fullLabel = name || code || serverWords.unnamed.feature(index + 1);
    return {
      feature,
      name,
      code,
      label: cutTo(fullLabel, GROUND_NAME_LENGTH),
    };
  });
  const groups = groupByCode(tracksCount ? joinRows(fileRows) : fileRows);

  function* grounds(): Generator<PreviewedGround | null> {
    let count = 0;
    for (const rows of groups) {
      const kept = rows.flatMap((row) => {
        const skip = (reason: string) =>
          report.skipped.push({
            name: row.label,
            reason,
            code: codeFault(row, true) ? undefined : row.code,
          });
        const shape =
          codeFault(row, needCodes) ?? shapeOf(row, tracksCount, skip);
        if (typeof shape !== 'string') return { ...row, ...shape };
        skip(shape);
        return [];
      });
      yield kept.length > 0
        ? { ...groundOf(kept, ++count), ...doubtsAbout(kept, rows.length) }
        : null;
    }
  }
  return { report, total: groups.length, grounds: grounds() };
}

function groupByCode(rows: Row[]): Row[][] {
  const groups = new Map<string | Row, Row[]>();
  for (const row of rows) {
    const key = row.code.toUpperCase() || row;
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

function codeFault({ code }: Row, needCodes: boolean): string | undefined {
  if (code.length > REGISTRY_CODE_LENGTH)
    return english('skipped.longCode', { most: REGISTRY_CODE_LENGTH });
  return needCodes && code === '' ? english('skipped.noCode') : undefined;
}

/** The row's shape, or the reason that it has none. */
function shapeOf(
  { feature, label }: Row,
  tracksCount: boolean,
  listAsSkipped: (reason: string) => void,
): Shape | string {
  if (feature.fault) return feature.fault;
  const found = outlinesOf(feature.geometry());
  const isTrack = found.polygons.length === 0;
  if (isTrack && found.lines.length === 0) {
    return found.points.length > 0
      ? english('skipped.point')
      : english('skipped.empty');
  }
  if (found.lines.length > 0 && !tracksCount) {
    if (isTrack) return english('skipped.track');
    listAsSkipped(english('skipped.track'));
  }
  const { polygons, gapMetres, hasStrays } = isTrack
    ? encloseTrack(found.lines)
    : { polygons: found.polygons, gapMetres: 0, hasStrays: false };
  if (hasStrays) listAsSkipped(english('skipped.strayLine'));
  checkVertices(polygons, label);
  roundInPlace(polygons);
  const sound = makeSound(polygons);
  return typeof sound === 'string' ? sound : { ...sound, gapMetres };
}

function checkVertices(polygons: PolygonRings[], label: string): void {
  const count = vertexCount({ type: 'MultiPolygon', coordinates: polygons });
  if (count <= limits.verticesPerGround) return;
  throw refusal('too_many_vertices', {
    name: label,
    count,
    most: limits.verticesPerGround,
  });
}

function groundOf(rows: (Row & Shape)[], number: number): PreviewedGround {
  const [first] = rows as [Row & Shape];
  let { boundary } = first;
  if (rows.length > 1) {
    const parts = rows.flatMap((row) => polygonsOf(row.boundary));
    checkVertices(parts, first.label);
    boundary = unite(parts) ?? boundary;
  }
  // Repairing adds a vertex at each crossing.
  checkVertices(polygonsOf(boundary), first.label);
  const name =
    rows.find((row) => row.name)?.name ??
    (first.code || serverWords.unnamed.ground(number));
  const gap = rows.reduce((most, row) => Math.max(most, row.gapMetres), 0);
  return {
    name: cutTo(name, GROUND_NAME_LENGTH),
    registry_code: first.code || null,
    area_ha: areaHectares(boundary),
    boundary,
    repaired: rows.some((row) => row.repaired),
    gap_m: gap > TRACK_GAP_METRES ? Math.round(gap) : null,
    rows: rows.length,
    name_cut: name.length > GROUND_NAME_LENGTH,
  };
}
