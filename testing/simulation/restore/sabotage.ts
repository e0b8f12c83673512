import type { Sabotage } from '../sabotage';

const replay = 'sagas/uploads/replay';

/** `seed` is for a fault that shows only in one kind of household. */
export const restoreSabotages: (Sabotage & { seed?: number })[] = [
  {
    name: 'replays no delete',
    file: `${replay}/plan.ts`,
    replace: "return [replay({ ...base, action: 'delete' }, ORDER.delete)];",
    with: 'return [];',
    finds: 'resurrected',
  },
  {
    name: 'replays an edit without its time',
    file: `${replay}/replayable.ts`,
    replace: ', saved_at: answer.updated_at',
    with: '',
    finds: 'lost',
  },
  {
    name: 'replays no photo',
    file: `${replay}/ownRecords.ts`,
    replace: 'if (!bytes) continue;',
    with: 'continue;',
    finds: 'lost',
  },
  {
    name: 'erases a lost record that it did not make',
    file: `${replay}/plan.ts`,
    replace: 'if (missing.has(id) &&',
    with: 'if (madeHere.has(id) && missing.has(id) &&',
    finds: 'lost',
  },
  {
    name: 'files a lost report without its receipt',
    file: 'sagas/uploads/kinds.ts',
    replace: '=> ({ receipt })',
    with: '=> ({})',
    finds: 'refiled',
  },
  {
    name: 'leaves the records of a lost account behind',
    file: 'context/lostAccount.ts',
    replace: 'of [unsentFolder, accountFolder]',
    with: 'of []',
    seed: 4,
    finds: 'lost',
  },
  {
    name: 'keeps what a whole load did not send',
    file: 'api/storage/changes/listUpdate.ts',
    replace: 'removed.concat(this.unsent)',
    with: 'removed',
    finds: 'copy_differs',
  },
];
