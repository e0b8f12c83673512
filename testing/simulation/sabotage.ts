import type { Verdict } from './records';

/** A fault put into the app on purpose, and what the simulation must then find. */
export interface Sabotage {
  name: string;
  file: string;
  replace: string;
  with: string;
  finds: Verdict;
}

export const sabotages: Sabotage[] = [
  {
    name: 'confirms a write that the disk refused',
    file: 'sagas/uploads/enqueue.ts',
    replace: 'await storeUpload(accountId, upload);',
    with: 'await bestEffort(storeUpload(accountId, upload));',
    finds: 'lost',
  },
  {
    name: 'lets the server make the id',
    file: 'sagas/uploads/transmit.ts',
    replace: '{ ...body, id: upload.recordId }',
    with: 'body',
    finds: 'doubled',
  },
  {
    name: 'sends edits with no Idempotency-Key',
    file: 'sagas/uploads/transmit.ts',
    replace: 'const headers = keyOf(upload);',
    with: 'const headers = {};',
    finds: 'lost',
  },
  {
    name: 'shares one queue between accounts',
    file: 'sagas/uploads/pendingUploads.ts',
    replace: '${unsentFolder(accountId)}/pending_uploads',
    with: 'pending_uploads',
    finds: 'wrong_account',
  },
  {
    name: 'takes a delete for done without an answer',
    file: 'sagas/uploads/transmit.ts',
    replace: "...call, method: 'DELETE' })",
    with: "...call, method: 'DELETE' }).catch(() => {})",
    finds: 'resurrected',
  },
  {
    name: 'gives up at the first 5xx',
    file: 'sagas/uploads/attempt.ts',
    replace: "failure.kind === 'refused'",
    with: "failure.kind !== 'unreachable'",
    finds: 'stuck',
  },
  {
    name: 'draws a record again when its delete stalls',
    file: 'reducers/uploads/overlay.ts',
    replace: 'own.some(isWaitingDelete)',
    with: 'own.some((each) => isWaitingDelete(each) && !each.problem)',
    finds: 'shown_while_deleted',
  },
  {
    name: 'draws a refused edit',
    file: 'reducers/uploads/overlay.ts',
    replace: 'const row = after(accepted);',
    with: 'const row = after(own);',
    finds: 'refusal_shown',
  },
  {
    name: 'says "saved" or "deleted" without the answer',
    file: 'sagas/uploads/outcome.ts',
    replace: "end({ is: 'waiting' })",
    with: "end({ is: 'done' })",
    finds: 'false_claim',
  },
  {
    name: 'only erases a new record that is discarded',
    file: 'reducers/uploads/unsentState.ts',
    replace: "return 'withdraw';",
    with: "return 'drop_import';",
    finds: 'resurrected',
  },
  {
    name: 'does not tell staff of discarded photos',
    file: 'sagas/uploads/decisions.ts',
    replace: 'announced.map(({ id }) => id)',
    with: '[]',
    finds: 'photo_awaited',
  },
  {
    name: 'erases unsent work at the tap on Delete',
    file: 'sagas/uploads/enqueue.ts',
    replace: 'ownerActed.emit(upload.recordId);',
    with: `ownerActed.emit(upload.recordId);
      if (upload.action === 'delete') await dispatch(revise(accountId, (each) =>
        each.recordId === upload.recordId && each.id !== upload.id ? null : each));`,
    finds: 'lost',
  },
  {
    name: 'lets a late delete outlive its Undo',
    file: 'sagas/uploads/transmit.ts',
    replace: 'path: pathOf(upload), headers: keyOf(upload)',
    with: 'path: pathOf(upload)',
    finds: 'lost',
  },
  {
    name: 'drops what is saved to a deleted record',
    file: 'sagas/uploads/deletedRecord.ts',
    replace: 'if (wanted)',
    with: 'if (false)',
    finds: 'lost',
  },
  {
    name: 'sends from the background task and the open app at once',
    file: 'context/runtime.ts',
    replace: 'shared ??= ',
    with: 'shared = ',
    finds: 'two_senders',
  },
];
