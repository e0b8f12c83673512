import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { MEGABYTE } from '@hunting/core/limits';
import { english } from '@hunting/core/words';
import type { FastifyRequest } from 'fastify';
import { ApiError, invalidInput, refusal } from '../errors/ApiError';
import type { Ticket } from '../WaitingLine';
import type { Upload, UploadRule } from './route';
import { withSpool } from './withSpool';

const ROOM_FOR_FIELDS = 128 * 1024;

function tooLarge({ label, maxBytes }: UploadRule): ApiError {
  return refusal('too_large.file', {
    label: english(`label.${label}`),
    megabytes: maxBytes / MEGABYTE,
  }).at('file');
}

async function readParts(
  request: FastifyRequest,
  rule: UploadRule,
  path: string,
  ticket: Ticket,
): Promise<{ fields: Record<string, unknown>; file?: Upload }> {
  const fields: Record<string, unknown> = {};
  let file: Upload | undefined;
  const limits = {
    fileSize: rule.maxBytes,
    files: 1,
    fields: 30,
    fieldSize: ROOM_FOR_FIELDS,
  };
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') {
      if (part.value !== '') fields[part.fieldname] = part.value;
      continue;
    }
    const spool = createWriteStream(path, { mode: 0o600 });
    await pipeline(part.file, spool);
    if (part.file.truncated) throw tooLarge(rule);
    file = { path, size: spool.bytesWritten, ticket };
  }
  return { fields, file };
}

function bodyOf(fields: Record<string, unknown>): unknown {
  // A part that is labelled as JSON arrives parsed.
  if (typeof fields.record !== 'string') return fields.record ?? fields;
  try {
    return JSON.parse(fields.record);
  } catch {
    throw invalidInput('recordPart', 'record');
  }
}

export async function withUpload(
  request: FastifyRequest,
  rule: UploadRule,
  ticket: Ticket,
  use: (fields: unknown, file?: Upload) => unknown,
): Promise<unknown> {
  if (!request.isMultipart()) {
    if (rule.optional) return use(request.body);
    throw invalidInput('filePart', 'file');
  }
  const bytes = Number(request.headers['content-length'] ?? rule.maxBytes);
  if (bytes > rule.maxBytes + ROOM_FOR_FIELDS) throw tooLarge(rule);
  return withSpool(bytes, ticket, async (path) => {
    const { fields, file } = await readParts(request, rule, path, ticket).catch(
      (error: NodeJS.ErrnoException) => {
        if (error instanceof ApiError || error.syscall) throw error;
        throw error.code === 'FST_REQ_FILE_TOO_LARGE'
          ? tooLarge(rule)
          : invalidInput('upload', 'file');
      },
    );
    if (!file && !rule.optional) throw invalidInput('noFile', 'file');
    if (file?.size === 0) throw invalidInput('emptyFile', 'file');
    return use(bodyOf(fields), file);
  });
}
