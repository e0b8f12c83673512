// A browser runs nothing once its tabs are closed.

export function defineBackgroundTask(_run: () => Promise<void>): void {}

export async function setBackgroundTaskWanted(
  _wanted: boolean,
): Promise<void> {}
