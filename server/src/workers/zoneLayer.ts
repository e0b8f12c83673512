import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { LayerReport } from '@hunting/core/zones';
import { type LayerOrder, readLayer } from '../features/zones/layers/readLayer';
import type { FileOrder, ImportProgress } from '../mapImports/orders';
import { serveTask } from '../workerPool/serveTask';

const PROGRESS_REPORTS = 100;

/** Writes a line of JSON for each row of `imported_zones`. */
serveTask(
  async (
    { path, choices, outputPath }: FileOrder<LayerOrder>,
    tell: (progress: ImportProgress) => void,
  ): Promise<LayerReport> => {
    const { report, total, rows } = await readLayer(
      await readFile(path),
      choices,
    );
    const every = Math.ceil(total / PROGRESS_REPORTS);
    await pipeline(function* () {
      let done = 0;
      for (const zones of rows) {
        for (const zone of zones) yield `${JSON.stringify(zone)}\n`;
        done += 1;
        if (done % every === 0 || done === total) tell({ done, total });
      }
    }, createWriteStream(outputPath));
    return report;
  },
);
