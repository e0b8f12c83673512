import {
  groundSchema,
  groundSummarySchema,
  type Ground,
  type GroundSummary,
} from '@hunting/core/grounds';
import type { Incident } from '@hunting/core/incidents';
import type { Marker } from '@hunting/core/markers';
import type { OwnZone } from '@hunting/core/zones';
import type * as z from 'zod';
import { groundList, groundRecord } from '../../api/resources/grounds';
import { forgetGround } from '../../api/resources/grounds/choice';
import { copy as copyGround } from '../../api/resources/grounds/writes';
import { ownIncidents } from '../../api/resources/incidents';
import { copy as copyReport } from '../../api/resources/incidents/writes';
import { markerList } from '../../api/resources/markers';
import {
  batches as markerBatches,
  copy as copyMarker,
  withTimeMade,
} from '../../api/resources/markers/writes';
import { ownZoneList } from '../../api/resources/zones';
import { copy as copyZone } from '../../api/resources/zones/writes';
import {
  readCached,
  saveRecord,
  saveRows,
  type CachedList,
  type Identified,
} from '../../api/storage/cache';
import { strings } from '../../i18n';
import type {
  Backup,
  Fields,
  RecordKind,
  Upload,
  Write,
} from '../../reducers/uploads/types';

/** How the queue keeps the server's answers for one kind of record. */
interface UploadKind<Row extends Identified, Answer = Row> {
  /** Where answers are saved, and where photo paths and deletions are applied. */
  list: CachedList<Row>;
  /** Needed when a write answers with more than a row of the list. */
  answer?: z.ZodType<Answer>;
  /** The server is told which photos will follow, and so must be told of any given up. */
  announcesPhotos?: boolean;
  /** What is sent, where that is more than the stored payload. */
  bodyOf?(upload: Upload): Fields;
  /** Replaces saving the answers as rows of the list. */
  save?(answers: Answer[], accountId: string): Promise<void>;
  /** Tidies up whatever else the device holds of a deleted record. Its row is still in the list. */
  forget?(id: string, accountId: string): Promise<void>;
  /** Needed when a row of the list is not the whole record. Undefined if the phone lacks the rest. */
  whole?(row: Row, accountId: string): Promise<object | undefined>;
  /** The writes that make a record again: its create, and then any edits. */
  copy(id: string, backup: Backup, accountId: string): Write[];
  labelOf(row: Row): string;
  /** Needed when the list holds other people's records too. */
  isOwn?(row: Row): boolean;
  /** What a lost record's create adds to its copy's, so that it comes back as the same record. */
  origin?(row: Row): Fields;
  /** The imports that stand for many creates. */
  batches?(items: Identified[], shows?: object): Write[];
}

const groundUploads: UploadKind<GroundSummary, Ground> = {
  list: groundList,
  answer: groundSchema,
  async save(grounds, accountId) {
    for (const ground of grounds) {
      await saveRecord(groundRecord(ground.id), ground, accountId);
    }
    const summaries = grounds.map((ground) =>
      groundSummarySchema.parse(ground),
    );
    await saveRows(groundList, summaries, accountId);
  },
  forget: forgetGround,
  async whole(row, accountId) {
    const ground = {
      ...(await readCached(groundRecord(row.id), accountId)),
      ...row,
    };
    return ground.boundary && ground;
  },
  copy: copyGround,
  labelOf: ({ name }) => name,
  isOwn: ({ owner_profile_id }) => owner_profile_id !== null,
};

const markerUploads: UploadKind<Marker> = {
  list: markerList,
  bodyOf: withTimeMade,
  copy: copyMarker,
  labelOf: ({ name }) => name,
  origin: ({ created_at, import_key }) => ({
    created_at,
    ...(import_key !== null && { import_key }),
  }),
  batches: markerBatches,
};

const incidentUploads: UploadKind<Incident> = {
  list: ownIncidents,
  announcesPhotos: true,
  copy: copyReport,
  labelOf: ({ category }) => strings.shared.incidentCategory[category],
  origin: ({ receipt }) => ({ receipt }),
};

const zoneUploads: UploadKind<OwnZone> = {
  list: ownZoneList,
  copy: copyZone,
  labelOf: ({ name }) => name,
};

export const uploadKinds: Record<
  RecordKind,
  UploadKind<Identified & { photo_paths?: string[] }, Identified>
> = {
  markers: markerUploads,
  grounds: groundUploads,
  incidents: incidentUploads,
  zones: zoneUploads,
};
