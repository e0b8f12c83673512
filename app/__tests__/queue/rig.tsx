import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Text } from 'react-native';
import { markerList } from '../../src/api/resources/markers';
import { unsentLabel } from '../../src/helpers/queue/unsentLabel';
import { useSession, type SessionValue } from '../../src/context';
import { writeFile } from '../../src/helpers/storage/files';
import { unsentPhotoPath } from '../../src/helpers/storage/storagePaths';
import { useCachedList } from '../../src/hooks/data/useCached';
import {
  useQueue,
  useQueueLoaded,
  useUnsentCount,
  useUnsentRecords,
  useWithUnsent,
  type QueueActions,
  type Write,
} from '../../src/hooks/queue/useUnsent';
import { renderPart } from '../support/app';
import { persona, type Account } from '../support/server';

/** One grey pixel. */
const JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AW//Z',
  'base64',
);

/** What the mounted hooks give, as of the last render. */
export const app = {} as QueueActions & {
  session: SessionValue;
  list: ReturnType<typeof useCachedList>;
  unsentCount: number;
  unsentRecords: ReturnType<typeof useUnsentRecords>;
  loaded: boolean;
};

/** A bare list of markers, each as "name: state". */
export function Markers() {
  const list = useCachedList(markerList);
  Object.assign(app, useQueue(), {
    list,
    session: useSession(),
    unsentCount: useUnsentCount(),
    unsentRecords: useUnsentRecords(),
    loaded: useQueueLoaded(),
  });
  return useWithUnsent('markers', list.items)
    .slice(0, 20)
    .map(({ id, name, unsent }) => (
      <Text
        key={id}
      >{`${name}: ${unsent ? unsentLabel(unsent) : 'Sent'}`}</Text>
    ));
}

export async function startAsMember(): Promise<Account> {
  const member = await persona('member');
  await renderPart(<Markers />, { as: member });
  await waitFor(() => expect(app.list.fetchedAt).not.toBeNull());
  return member;
}

export function newMarker(name: string, photoIds: string[] = []) {
  return {
    kind: 'markers',
    action: 'create',
    recordId: randomUUID() as string,
    label: name,
    payload: { type: 'feeder', name, notes: '', lat: 42.8, lon: -1.45 },
    shows: { checks: [], check_interval_days: null, ground_id: null },
    photoIds,
  } satisfies Write;
}

export function importing(count: number, notes = '') {
  const items = Array.from({ length: count }, (_, index) => ({
    ...newMarker(`Waypoint ${index}`).payload,
    id: randomUUID(),
    notes,
  }));
  return {
    kind: 'markers',
    action: 'import',
    path: '/markers/batch',
    label: 'Waypoints',
    payload: { items },
  } as const;
}

export function renaming(recordId: string, name: string): Write {
  return {
    kind: 'markers',
    action: 'edit',
    recordId,
    label: name,
    payload: { name },
  };
}

export async function takePhotos({ profile }: Account, count: number) {
  const ids = Array.from({ length: count }, () => randomUUID() as string);
  for (const id of ids) await writeFile(unsentPhotoPath(profile.id, id), JPEG);
  return ids;
}

export function save(...writes: Write[]): Promise<void> {
  return act(() => app.enqueue(...writes));
}

export function sees(text: string | RegExp) {
  return screen.findByText(text);
}

/** Lets minutes pass at once, for a test whose requests get no real answer. */
export async function withFakeTime(
  during: (pass: (ms: number) => Promise<void>) => Promise<void>,
): Promise<void> {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  try {
    await during((ms) => act(() => jest.advanceTimersByTimeAsync(ms)));
  } finally {
    jest.useRealTimers();
  }
}
