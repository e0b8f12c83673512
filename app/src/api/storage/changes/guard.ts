export interface Reload {
  accountId: string;
  /** The server may lack what it once acknowledged. */
  restored: boolean;
  /** By list, the rows that the phone has and that the server did not send. Empty before the first page. */
  lacking: Record<string, unknown[]>;
}

type Guard = (reload: Reload) => Promise<unknown>;

const guards = new Set<Guard>();

/**
 * The guard is awaited before the first page after a restore, and before any whole load erases
 * what the server lacks. If it rejects, nothing is applied, and it is asked again at the next refresh.
 * Returns the way to stop.
 */
export function guardOwnRecords(guard: Guard): () => void {
  guards.add(guard);
  return () => void guards.delete(guard);
}

export async function askGuards(reload: Reload): Promise<void> {
  for (const guard of guards) await guard(reload);
}
