import type { Position } from '@hunting/core/geometry';
import type { ZoneGeometry } from '@hunting/core/zones';

/** In characters: about a millisecond's parsing. */
const SHORT_TEXT = 100_000;
/** Positions that follow one another in a path. Each is an array in an array, with no array in it. */
const RUN = /\[(?<=[[,]\s*\[)[^[\]]+\](?:,\s*\[[^[\]]+\]){0,1999}/g;

/** Gives what `JSON.parse` gives, but reads a long shape a run of positions at a time. */
export async function parseShape(
  text: string,
  step: () => Promise<void>,
): Promise<ZoneGeometry> {
  if (text.length <= SHORT_TEXT) return JSON.parse(text) as ZoneGeometry;
  const runs: Position[][] = [];
  // The text, with each run's number in quotes in its place.
  let outline = '';
  let end = 0;
  for (const { 0: run, index } of text.matchAll(RUN)) {
    outline += `${text.slice(end, index)}"${runs.length}"`;
    end = index + run.length;
    runs.push(JSON.parse(`[${run}]`) as Position[]);
    await step();
  }
  return JSON.parse(outline + text.slice(end), (_, value: unknown) =>
    Array.isArray(value) && typeof value[0] === 'string'
      ? ([] as Position[]).concat(
          ...value.map((number: string) => runs[Number(number)] as Position[]),
        )
      : value,
  ) as ZoneGeometry;
}
