import type { Ground, GroundSummary } from '@hunting/core/grounds';
import {
  downloadGround,
  forgetChoice,
  keepGround,
  readStoredGround,
  rememberChoice,
} from '../../api/resources/grounds/choice';
import { groundList } from '../../api/resources/grounds';
import {
  creation,
  deletion,
  renaming,
  type GroundDraft,
} from '../../api/resources/grounds/writes';
import { useSession } from '../../context';
import { bestEffort } from '../../helpers/bestEffort';
import { newId } from '../../helpers/ids';
import { type CacheStatus, useCachedList } from '../data/useCached';
import { useEnqueue, useWithUnsent, type WithUnsent } from '../queue/useUnsent';

export type ListedGround = WithUnsent<GroundSummary>;

/** The register and the member's own grounds, without boundaries. */
export function useGrounds(): CacheStatus & { items: ListedGround[] } {
  const { items, ...status } = useCachedList(groundList);
  return { ...status, items: useWithUnsent('grounds', items) };
}

interface GroundActions {
  /** Leaves the choice as it was, and rejects, unless the boundary is on the device. */
  choose: (ground: ListedGround) => Promise<void>;
  /** Needs no signal, since the boundary is at hand. */
  chooseHeld: (ground: Ground) => Promise<void>;
  /** A ground that is added alone becomes the chosen one. */
  add: (drafts: GroundDraft[]) => Promise<void>;
  rename: (ground: GroundSummary, name: string) => Promise<void>;
  remove: (ground: GroundSummary) => Promise<void>;
}

export function useGroundActions(): GroundActions {
  const accountId = useSession().accountId as string;
  const enqueue = useEnqueue();

  return {
    async choose({ id, unsent }) {
      const queued = unsent?.recordArrived === false;
      if (!queued && !(await readStoredGround(id, accountId)))
        await downloadGround(id, accountId);
      await rememberChoice(id, accountId);
    },
    async chooseHeld(ground) {
      await keepGround(ground, accountId);
      await rememberChoice(ground.id, accountId);
    },
    async add(drafts) {
      const ids = drafts.map(() => newId());
      await enqueue(
        ...drafts.map((draft, index) =>
          creation(ids[index] as string, draft, accountId),
        ),
      );
      if (ids.length === 1)
        await bestEffort(rememberChoice(ids[0] as string, accountId));
    },
    rename: ({ id }, name) => enqueue(renaming(id, name)),
    async remove(ground) {
      await enqueue(deletion(ground));
      await bestEffort(forgetChoice(ground.id, accountId));
    },
  };
}
