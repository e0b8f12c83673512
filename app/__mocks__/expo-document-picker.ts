import { disk } from './device/disk';
import { handover } from './device/handover';

/** A file of a type that was not asked for is greyed out, so the user can only cancel. */
export async function getDocumentAsync({ type = '*/*' } = {}) {
  const file = handover.document;
  const mimeType = file?.mimeType ?? 'application/octet-stream';
  const offered = [type]
    .flat()
    .some(
      (wanted) =>
        wanted === '*/*' || mimeType.startsWith(wanted.replace('*', '')),
    );
  if (!file || !offered) return { canceled: true, assets: null };
  const uri = disk.putInCache(`DocumentPicker/${file.name}`, file.content);
  const size = Buffer.byteLength(file.content);
  return {
    canceled: false,
    assets: [{ uri, name: file.name, mimeType, size }],
  };
}
