import { hash } from 'node:crypto';
import type { Services } from '../../services';
import { tileSources } from '../basemap/tileSource';

const tags = new WeakMap<Services, string>();

/** Stands for the answers of `/federation` and `/basemap`, which change only with a restart. */
export function settingsTagOf(services: Services): string {
  let tag = tags.get(services);
  if (tag) return tag;
  const shown = [
    Object.entries(services.settings).filter(([name]) =>
      /^(FEDERATION_|PUBLIC_URL$|mode$)/.test(name),
    ),
    tileSources.get(services)?.basemap,
  ];
  tag = hash('sha1', JSON.stringify(shown), 'base64url').slice(0, 8);
  tags.set(services, tag);
  return tag;
}
