export type RecordKind = 'markers' | 'grounds' | 'incidents';

export type Fields = Record<string, unknown>;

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
  action: Write['action'];
  /** An import has an id of its own here. */
  recordId: string;
  path?: string;
  payload: Fields;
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
  /** The file with its payload is gone, so it can only be discarded. */
  damaged?: boolean;
}

export type UploadStep =
  { type: 'record' } | { type: 'photo' | 'removal'; photoId: string };

export type UnsentState = {
  action: Upload['action'];
  /** The server has the record itself, and only its photos or later changes wait. */
  recordArrived: boolean;
  /** Photos that the server does not have yet. */
  photoIds: string[];
} & (
  | { state: 'queued'; overLimit?: boolean }
  | { state: 'sending'; photo: { number: number; count: number } | null }
  | { state: 'not_sent'; reason: string; code?: string; refused: boolean }
);

export type WithUnsent<Row> = Row & { unsent?: UnsentState };
