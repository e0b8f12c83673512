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
    replace: "{ 'Idempotency-Key': upload.id }",
    with: '{}',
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
    replace: "method: 'DELETE', path: pathOf(upload) })",
    with: "method: 'DELETE', path: pathOf(upload) }).catch(() => {})",
    finds: 'resurrected',
  },
  {
    name: 'gives up at the first 5xx',
    file: 'sagas/uploads/attempt.ts',
    replace: "failure.kind === 'refused'",
    with: "failure.kind !== 'unreachable'",
    finds: 'stuck',
  },
];
