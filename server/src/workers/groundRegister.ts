import { open, readFile } from 'node:fs/promises';
import { simplifyForDrawing } from '@hunting/core/geometry';
import {
  type FileReport,
  isInDoubt,
  type PreviewedGround,
} from '@hunting/core/grounds';
import { readGrounds } from '../features/grounds/import/readGrounds';
import { digestOf, measured } from '../features/grounds/measured';
import type { FileOrder, ImportProgress } from '../mapImports/orders';
import { serveTask } from '../workerPool/serveTask';

const SKETCH_VERTICES = 60;
const REPORT_EVERY = 25;

function stagedRow({
  name,
  registry_code,
  boundary,
  area_ha: _area,
  ...notes
}: PreviewedGround): string {
  const { boundary: text, ...measures } = measured(boundary);
  const row = JSON.stringify({
    name,
    registry_code,
    ...measures,
    digest: digestOf(boundary),
    to_check:
      notes.repaired ||
      notes.name_cut ||
      isInDoubt(notes) ||
      notes.rows_skipped !== undefined,
    notes,
    sketch: simplifyForDrawing(boundary, SKETCH_VERTICES),
  });
  return `{"boundary":${text},${row.slice(1)}\n`;
}

/** Writes a line of JSON for each row of `staged_grounds`. */
serveTask(
  async (
    { path, choices, outputPath }: FileOrder,
    tell: (progress: ImportProgress) => void,
  ): Promise<FileReport> => {
    const { report, total, grounds } = await readGrounds(
      await readFile(path),
      choices,
      { needCodes: true },
    );
    const rows = await open(outputPath, 'w');
    let done = 0;
    // Without a code column there is nothing to match: staff choose one first.
    for (const ground of report.code_field === null ? [] : grounds) {
      if (ground) await rows.appendFile(stagedRow(ground));
      done += 1;
      if (done % REPORT_EVERY === 0 || done === total) tell({ done, total });
    }
    await rows.close();
    return report;
  },
);
