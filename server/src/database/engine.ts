import { join } from 'node:path';
import type { Settings } from '../settings';
import { type Engine, poolEngine } from './poolEngine';

export async function openEngine(settings: Settings): Promise<Engine> {
  if (settings.DATABASE_URL) {
    return poolEngine({
      connectionString: settings.DATABASE_URL,
      max: 16,
      connectionTimeoutMillis: 15_000,
      idleTimeoutMillis: 0,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
  }
  const { openEmbeddedFolder, openEmbeddedMemory } = await import('./embedded');
  return settings.mode === 'stand-in'
    ? openEmbeddedMemory()
    : openEmbeddedFolder(join(settings.DATA_DIR, 'database'));
}
