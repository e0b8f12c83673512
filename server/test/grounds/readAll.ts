import { readGrounds } from '../../src/features/grounds/import/readGrounds';

export async function readAll(file, choices = {}) {
  const { report, grounds } = await readGrounds(file, choices);
  const items = [...grounds].filter(Boolean);
  return { ...report, items };
}
