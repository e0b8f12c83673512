export type RecordKind = 'markers' | 'grounds' | 'incidents' | 'zones';

export type Fields = Record<string, unknown>;

/** What it takes to make a record again. */
export type Backup = Fields & { photo_ids: string[] };

interface WriteBase {
  kind: RecordKind;
  /** Names the record on the Unsent screen. */
  label: string;
  /** Laid over the payload to draw the record until the server answers. Never sent. */
  shows?: object;
}

/** What a feature asks the queue to send. */
export type Write = WriteBase &
  (
    | {
        /** `POST /kind`; the queue adds the id to the payload. */
        action: 'create';
        recordId: string;
        payload: object;
        /** Each is a file at `unsentPhotoPath`. */
        photoIds?: string[];
      }
    | {
        /** `PUT /kind/:id` with the changed fields, if there are any. */
        action: 'edit';
        recordId: string;
        payload: object;
        photoIds?: string[];
        removedPhotoIds?: string[];
        /** Stands in for the queue's own, when the phone has stopped listing the record. */
        backup?: Backup;
      }
    | { action: 'delete'; recordId: string }
    | {
        /** A repeatable `POST` of many new records, which answers `{items}`. */
        action: 'import';
        path: string;
        payload: { items: { id: string }[] };
      }
  );

export interface UploadProblem {
  /** A `refused` upload waits for its owner; a `stalled` one also resumes by itself. */
  type: 'refused' | 'stalled';
  message: string;
  code?: string;
}

export interface QueuedPhoto {
  id: string;
  /** Why this photo cannot be sent, while the others go on. */
  refusal?: string;
}

/** One row of `pending_uploads`: a write, and what is left of it. */
export interface Upload extends WriteBase {
  /** Also its Idempotency-Key. */
  id: string;
  order: number;
  queuedAt: number;
  /**
   * A `restore` was a delete and a `retract` a change, until its owner gave it up. Each spends its
   * key on an empty edit, so that a late request does nothing. A `retract` also takes back announced photos.
   */
  action: Write['action'] | 'restore' | 'retract';
  /** An import has an id of its own here. */
  recordId: string;
  path?: string;
  payload: Fields;
  /** Under the payload, the record as its owner saw it, in case it proves to be deleted. */
  backup?: Backup;
  recordSent: boolean;
  removedPhotoIds: string[];
  photos: QueuedPhoto[];
  photoCount: number;
  /** Failures since the last acknowledged step. */
  attempts: number;
  /** The server's Retry-After, which holds back the whole queue. */
  holdUntil?: number;
  /** A report past the day's limit waits until then, and holds back nothing else. */
  overLimitUntil?: number;
  problem?: UploadProblem;
  /** It is sent again because a restore lost it. An edit goes under this, its first Idempotency-Key. */
  replayOf?: string;
  /** The file with its payload is gone, so it can only be discarded. */
  damaged?: boolean;
}

export type UploadStep =
  { type: 'record' } | { type: 'photo' | 'removal'; photoId: string };

/** What giving up a record's unsent work comes to. */
export type WayOut =
  /** A new record is deleted, since it may have arrived with no reply. */
  | 'withdraw'
  | 'undo_delete'
  | 'drop_changes'
  | 'drop_import'
  | 'drop_refused_delete'
  /** The phone's copy of a record that the server has deleted. */
  | 'drop_copy'
  /** The phone's copy of a record that a restore has lost. */
  | 'drop_lost';

export type UnsentState = {
  action: Upload['action'];
  /** The server has the record itself, and only its photos or later changes wait. */
  recordArrived: boolean;
  /** Photos that the server does not have yet. */
  photoIds: string[];
  wayOut: WayOut | null;
} & (
  | { state: 'queued'; overLimit?: boolean }
  | { state: 'sending'; photo: { number: number; count: number } | null }
  | { state: 'not_sent'; reason: string; code?: string; refused: boolean }
  /** The server has deleted the record, so its unsent work can only become a new one. */
  | { state: 'gone'; keepable: boolean }
);

export type WithUnsent<Row> = Row & {
  unsent?: UnsentState;
  /** With the changes that the server refused, for the editor that cures them. */
  asTyped?: WithUnsent<Row>;
};
