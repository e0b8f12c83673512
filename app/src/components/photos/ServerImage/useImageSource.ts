import { thumbnailPath } from '@hunting/core/photos';
import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import { apiUrl, authHeaders, ApiFailure } from '../../../api/transport/client';
import {
  isRecordPhoto,
  keepImage,
  localImageUri,
} from '../../../api/storage/images';
import { serverKey } from '../../../api/storage/queryClient';
import { useSession } from '../../../context';

export interface ImageOptions {
  /** False leaves nothing on the device, for photos that staff only look at. */
  keep?: boolean;
  /** A record's photo that is not kept is fetched small. */
  thumbnail?: boolean;
}

async function findSource(
  accountId: string,
  path: string,
  { keep, thumbnail }: ImageOptions,
): Promise<ImageSource> {
  if (keep) {
    await keepImage(accountId, path).catch((failure: unknown) => {
      // A full phone can still show it from the server.
      if (failure instanceof ApiFailure) throw failure;
    });
  }
  const uri = await localImageUri(accountId, path);
  if (uri) return { uri };
  const small = thumbnail && isRecordPhoto(path);
  return {
    uri: apiUrl(small ? thumbnailPath(path) : path),
    headers: await authHeaders(accountId),
  };
}

export function useImageSource(
  path: string,
  { keep = true, thumbnail = false }: ImageOptions,
): { source?: ImageSource; failed: boolean; onError: () => void } {
  const { accountId } = useSession();
  const { data, isError, dataUpdatedAt, refetch } = useQuery({
    queryKey: serverKey(accountId, path, 'image', keep, thumbnail),
    queryFn: () => findSource(accountId ?? '', path, { keep, thumbnail }),
    enabled: accountId !== null,
    // The queue moves a record's photos, so where one was found is not remembered.
    gcTime: isRecordPhoto(path) ? 0 : undefined,
  });
  const [brokenAt, setBrokenAt] = useState<number>();

  async function lookAgain(): Promise<void> {
    // The queue may have moved the file since it was found.
    const fresh = await refetch();
    if (fresh.data === data) setBrokenAt(fresh.dataUpdatedAt);
  }

  return {
    source: data,
    // The next refresh, as on reconnecting, gives it another try.
    failed: (isError && !data) || brokenAt === dataUpdatedAt,
    onError: () => void lookAgain(),
  };
}
