import { areaHectares, type Boundary, boxOf } from '@hunting/core/geometry';
import type { GroundSummary } from '@hunting/core/grounds';
import {
  downloadGround,
  forgetChoice,
  readStoredGround,
  rememberChoice,
} from '../../api/resources/grounds/choice';
import { groundList } from '../../api/resources/grounds';
import { useSession } from '../../context';
import { bestEffort } from '../../helpers/bestEffort';
import { newId } from '../../helpers/ids';
import { type CacheStatus, useCachedList } from '../data/useCached';
import {
  useEnqueue,
  useWithUnsent,
  type WithUnsent,
  type Write,
} from '../queue/useUnsent';

export type ListedGround = WithUnsent<GroundSummary>;

/** The register and the member's own grounds, without boundaries. */
export function useGrounds(): CacheStatus & { items: ListedGround[] } {
  const { items, ...status } = useCachedList(groundList);
  return { ...status, items: useWithUnsent('grounds', items) };
}

export interface GroundDraft {
  name: string;
  registry_code: string | null;
  boundary: Boundary;
}

interface GroundActions {
  /** Leaves the choice as it was, and rejects, unless the boundary is on the device. */
  choose: (ground: ListedGround) => Promise<void>;
  /** A ground that is added alone becomes the chosen one. */
  add: (drafts: GroundDraft[]) => Promise<void>;
  rename: (ground: GroundSummary, name: string) => Promise<void>;
  remove: (ground: GroundSummary) => Promise<void>;
}

export function useGroundActions(): GroundActions {
  const accountId = useSession().accountId as string;
  const enqueue = useEnqueue();

  function creation(
    { name, registry_code, boundary }: GroundDraft,
    recordId: string,
  ): Write {
    return {
      kind: 'grounds',
      action: 'create',
      recordId,
      label: name,
      payload: { name, registry_code, boundary },
      shows: {
        owner_profile_id: accountId,
        area_ha: areaHectares(boundary),
        bbox: boxOf(boundary),
        archived: false,
        updated_at: new Date().toISOString(),
      },
    };
  }

  return {
    async choose({ id, unsent }) {
      const queued = unsent?.recordArrived === false;
      if (!queued && !(await readStoredGround(id, accountId)))
        await downloadGround(id, accountId);
      await rememberChoice(id, accountId);
    },
    async add(drafts) {
      const ids = drafts.map(() => newId());
      await enqueue(
        ...drafts.map((draft, index) => creation(draft, ids[index] as string)),
      );
      if (ids.length === 1)
        await bestEffort(rememberChoice(ids[0] as string, accountId));
    },
    rename: ({ id }, name) =>
      enqueue({
        kind: 'grounds',
        action: 'edit',
        recordId: id,
        label: name,
        payload: { name },
      }),
    async remove({ id, name }) {
      await enqueue({
        kind: 'grounds',
        action: 'delete',
        recordId: id,
        label: name,
      });
      await bestEffort(forgetChoice(id, accountId));
    },
  };
}
