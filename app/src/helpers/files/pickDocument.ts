import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  uri: string;
  name: string;
  mimeType: string;
  size: number | null;
}

/**
 * Null when the user cancels. Leave `type` out for map files: Android labels
 * GPX and KML wrongly and would grey them out, so the server decides.
 */
export async function pickDocument(
  type: string | string[] = '*/*',
): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({
    type,
    copyToCacheDirectory: true,
    base64: false,
  });
  const file = assets?.[0];
  if (!file) return null;
  return {
    uri: file.uri,
    name: file.name,
    mimeType: file.mimeType || 'application/octet-stream',
    size: file.size ?? null,
  };
}
