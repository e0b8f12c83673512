import { disk } from './device/disk';
import { handover } from './device/handover';

export async function shareAsync(
  uri: string,
  { mimeType } = { mimeType: undefined },
) {
  if (!uri.startsWith('file:'))
    throw new Error('Only local file URLs are supported');
  const name = uri.slice(uri.lastIndexOf('/') + 1);
  handover.shared.push({ name, mimeType, content: disk.read(uri) });
}
