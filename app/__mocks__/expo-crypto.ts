import { createHash, randomUUID as uuid } from 'node:crypto';

export const randomUUID = (): string => uuid();

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digest(algorithm: string, data: Uint8Array) {
  return new Uint8Array(createHash(algorithm).update(data).digest()).buffer;
}

export async function digestStringAsync(algorithm: string, data: string) {
  return createHash(algorithm).update(data).digest('hex');
}
