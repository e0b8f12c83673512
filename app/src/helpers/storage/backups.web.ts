export async function keepFilesOutOfBackups(): Promise<void> {}
