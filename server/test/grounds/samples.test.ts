import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { boxOf, isInside, joinBoxes, toPoint } from '@hunting/core/geometry';
import { describe, expect, test } from 'vitest';
import { hasSamples, samplesFolder } from '../../../testing/samples';
import { serverForFile } from '../support/testServer';

describe.skipIf(!hasSamples)('real boundary files', () => {
  const server = serverForFile();
  const folder = join(samplesFolder, 'boundaries');
  const read = (name) => readFileSync(join(folder, name));
  const preview = (name, choices = {}) =>
    server.staff.upload('/grounds/preview', choices, { bytes: read(name) });
  const names = hasSamples
    ? readdirSync(folder).filter((name) => name !== 'expected.json')
    : ['none'];

  test.each(names)('%s', async (name) => {
    const expected = JSON.parse(read('expected.json').toString())[name];
    const { items, skipped } = await preview(name, {
      ...(expected.first_names[0] && { name_field: expected.name_attribute }),
      ...(expected.source_crs === null && { epsg: '31370' }),
    });
    const expectWithinHalfPercent = (area, right) =>
      expect(Math.abs(area / right - 1)).toBeLessThan(0.005);
    const box = joinBoxes(items.map(({ boundary }) => boxOf(boundary)));

    if (expected.tracks) {
      const loops = expected.tracks.filter((track) => track.vertices > 2);
      expect(items).toMatchObject(
        loops.map((track) => ({
          name: track.name ?? 'Ground 1',
          repaired: track.self_crossing,
          gap_m: track.gap_m > 100 ? expect.closeTo(track.gap_m, -1) : null,
        })),
      );
      loops.forEach((track, index) =>
        expectWithinHalfPercent(items[index].area_ha, track.area_ha_made_valid),
      );
      const short = expected.tracks.filter((track) => track.vertices <= 2);
      expect(
        skipped.filter(({ reason }) => /Too few/.test(reason)),
      ).toMatchObject(short.map(({ name }) => ({ name })));
    } else {
      expect(items).toHaveLength(expected.polygon_features);
      expect(items.slice(0, 3).map((item) => item.name)).toEqual(
        expected.first_names,
      );
      expect(items.filter((item) => item.repaired)).toHaveLength(
        expected.invalid_features,
      );
      expect(skipped).toHaveLength(
        expected.line_features + expected.point_features,
      );
      expectWithinHalfPercent(
        items.reduce((sum, item) => sum + item.area_ha, 0),
        expected.area_ha_made_valid ?? expected.area_ha,
      );
    }
    // The expected box of a file of tracks takes in the skipped ones too.
    const reach =
      expected.tracks?.length > items.length
        ? joinBoxes([box, expected.bbox])
        : box;
    expect(reach).toEqual(expected.bbox.map((edge) => expect.closeTo(edge, 4)));
    expect(isInside(toPoint(expected.inside_first), items[0].boundary)).toBe(
      true,
    );
    expect(
      items.filter(({ boundary }) =>
        isInside(toPoint(expected.outside_all), boundary),
      ),
    ).toEqual([]);
  });

  test('a shapefile with no .prj says so', async () => {
    await expect(preview('flanders-provinces-noprj.zip')).rejects.toThrow(
      /names no coordinate system.*EPSG code/,
    );
  });
});
