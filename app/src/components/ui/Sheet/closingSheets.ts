/** iOS presents nothing while a modal is going away, so what follows must wait. */
const closing = new Set<string>();
const waiting = new Set<() => void>();

export function markClosing(sheet: string): void {
  closing.add(sheet);
}

export function markGone(sheet: string): void {
  if (!closing.delete(sheet) || closing.size > 0) return;
  const actions = [...waiting];
  waiting.clear();
  actions.forEach((action) => action());
}

/** Runs at once when no sheet is closing. Gives back a way to cancel. */
export function afterClosingSheets(action: () => void): () => void {
  if (closing.size === 0) action();
  else waiting.add(action);
  return () => waiting.delete(action);
}
