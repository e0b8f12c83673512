import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import {
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  S3,
} from '@aws-sdk/client-s3';
import { refusal, UnavailableError } from '../errors/ApiError';
import type { FileStore } from './FileStore';

// The SDK is pinned to a release that supports Node.js 20; its notice would break the JSON log.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

/** A download holds its socket for as long as its client takes, so with a cap it would starve the rest. */
const AGENT = { maxSockets: Infinity };

const quiet = (): void => {};

function unavailable(cause: unknown): never {
  throw new UnavailableError('file_store', cause);
}

/** `https://key:secret@host/bucket[/prefix][?region=…]` */
export function bucketStore(address: string): FileStore {
  const url = new URL(address);
  const [Bucket, ...folders] = url.pathname.split('/').filter(Boolean);
  // A folder of our own, so that clearing unused files never touches others in the bucket.
  const Prefix = [...folders, 'files/'].join('/');
  const client = new S3({
    endpoint: url.origin,
    region: url.searchParams.get('region') ?? 'us-east-1',
    forcePathStyle: true,
    credentials: {
      accessKeyId: decodeURIComponent(url.username),
      secretAccessKey: decodeURIComponent(url.password),
    },
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: 30_000,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
    // Without a logger, the SDK prints its warnings into the JSON log.
    logger: { debug: quiet, info: quiet, warn: quiet, error: quiet },
  });
  const locate = (key: string) => ({ Bucket, Key: Prefix + key });
  return {
    async put(key, content) {
      if (!('path' in content)) {
        await client
          .putObject({ ...locate(key), Body: content })
          .catch(unavailable);
        return;
      }
      const { size: ContentLength } = await stat(content.path);
      const Body = createReadStream(content.path);
      await client
        .putObject({ ...locate(key), Body, ContentLength })
        .catch(unavailable)
        .finally(() => Body.destroy());
    },
    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client
        .getObject({ ...locate(key), Range })
        .catch((error: unknown) => {
          if (error instanceof NoSuchKey) throw refusal('file_missing');
          unavailable(error);
        });
      return Body as Readable;
    },
    async size(key) {
      const head = await client
        .headObject(locate(key))
        .catch(async (error: unknown) => {
          if (!(error instanceof NotFound)) unavailable(error);
          // An answer to HEAD does not say whether the object or the whole bucket is missing.
          await client
            .listObjectsV2({ Bucket, Prefix, MaxKeys: 1 })
            .catch(unavailable);
          throw refusal('file_missing');
        });
      return head.ContentLength ?? 0;
    },
    async remove(key) {
      await client.deleteObject(locate(key)).catch(unavailable);
    },
    async *list() {
      const pages = paginateListObjectsV2({ client }, { Bucket, Prefix });
      for await (const { Contents = [] } of pages) {
        for (const { Key = '', LastModified = new Date() } of Contents) {
          yield { key: Key.slice(Prefix.length), modifiedAt: LastModified };
        }
      }
    },
  };
}
