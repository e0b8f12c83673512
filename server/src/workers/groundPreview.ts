import { readFile, writeFile } from 'node:fs/promises';
import { readGrounds } from '../features/grounds/import/readGrounds';
import type { FileOrder } from '../mapImports/orders';
import { serveTask } from '../workerPool/serveTask';

serveTask(async ({ path, choices, outputPath }: FileOrder) => {
  const { report, grounds } = await readGrounds(await readFile(path), choices);
  // As text at once: a ground takes several times the memory as arrays.
  const items = [];
  for (const ground of grounds) if (ground) items.push(JSON.stringify(ground));
  const answer = `{"items":[${items.join()}],${JSON.stringify(report).slice(1)}`;
  await writeFile(outputPath, answer, { mode: 0o600 });
});
