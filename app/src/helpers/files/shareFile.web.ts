import { safeFileName } from './safeFileName';
import type { SharedFile } from './shareFile';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  const part =
    typeof content === 'object' && 'uri' in content
      ? await (await fetch(content.uri)).blob()
      : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
